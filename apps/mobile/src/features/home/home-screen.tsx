import { BUNDLES, type BundleName } from '@all-one/domain/trackers';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../services';
import { FilterChips, Row, Screen, ScrollContent, useFormatter, type Option } from '../../ui';
import { TRACKER_TILES } from './tracker-tiles';

const BUNDLE_OPTIONS: Option<BundleName>[] = [
  { value: 'all', label: 'All' },
  { value: 'fitness', label: 'Fitness' },
  { value: 'money', label: 'Money' },
  { value: 'student', label: 'Student' },
  { value: 'wellbeing', label: 'Wellbeing' },
];

export function HomeScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const [bundle, setBundle] = useState<BundleName>('all');

  return (
    <Screen title={formatDate(today, 'longWeekdayDayMonth')} backButton="none">
      <ScrollContent>
        <FilterChips options={BUNDLE_OPTIONS} value={bundle} onChange={setBundle} />
        <Row wraps gap="sm" align="stretch">
          {BUNDLES[bundle].map((tracker) => {
            const TrackerTile = TRACKER_TILES[tracker];
            return TrackerTile && <TrackerTile key={tracker} />;
          })}
        </Row>
      </ScrollContent>
    </Screen>
  );
}
