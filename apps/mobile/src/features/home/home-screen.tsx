import { BUNDLES, type BundleName } from '@all-one/domain/trackers';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useToday } from '../../services';
import {
  FilterChips,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  useFormatter,
  type Option,
} from '../../ui';
import { TRACKER_TILES } from './tracker-tiles';

const BUNDLE_OPTIONS: Option<BundleName>[] = [
  { value: 'all', label: 'All' },
  { value: 'fitness', label: 'Fitness' },
  { value: 'money', label: 'Money' },
  { value: 'student', label: 'Student' },
  { value: 'wellbeing', label: 'Wellbeing' },
];

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [bundle, setBundle] = useState<BundleName>('all');

  return (
    <Screen
      title={formatDate(today, 'longWeekdayDayMonth')}
      backButton="none"
      actions={
        <>
          <IconButton
            icon="chart-timeline-variant"
            accessibilityLabel="Insights"
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            icon="cog-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollContent>
        <FilterChips options={BUNDLE_OPTIONS} value={bundle} onChange={setBundle} />
        <Row wraps gap="sm" align="stretch">
          {BUNDLES[bundle].map((tracker) => {
            const TrackerTile = TRACKER_TILES[tracker];
            return <TrackerTile key={tracker} />;
          })}
        </Row>
      </ScrollContent>
    </Screen>
  );
}
