import { BUNDLES, type BundleName, type TrackerName } from '@all-one/domain/trackers';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useIsFirstPullComplete, useProfile, useToday } from '../../services';
import {
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  useFormatter,
  type Option,
} from '../../ui';
import { TRACKER_TILES } from './tracker-tiles';
import { TrackersSheet } from './trackers-sheet';
import { UpNextCard } from './up-next-card';
import { useTappedNotification } from './use-tapped-notification';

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
  const { hiddenTrackers } = useProfile();
  const isFirstPullComplete = useIsFirstPullComplete();
  const [selectedBundle, setSelectedBundle] = useState<BundleName>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useTappedNotification();

  function listShownTrackers(bundleName: BundleName): TrackerName[] {
    return BUNDLES[bundleName].filter((tracker) => !hiddenTrackers?.includes(tracker));
  }

  const bundleOptions = BUNDLE_OPTIONS.filter(({ value }) => listShownTrackers(value).length > 0);
  const bundle = listShownTrackers(selectedBundle).length > 0 ? selectedBundle : 'all';
  const trackers = listShownTrackers(bundle);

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
        <FilterChips options={bundleOptions} value={bundle} onChange={setSelectedBundle} />
        <UpNextCard trackers={trackers} />
        <SectionHeader title="Your trackers" />
        {trackers.length === 0 && (
          <EmptyState
            icon="view-grid-outline"
            title="Every tracker is hidden"
            message="Choose the ones you want to see here."
          />
        )}
        <Row wraps gap="sm" align="stretch">
          {trackers.map((tracker) => {
            const TrackerTile = TRACKER_TILES[tracker];
            return <TrackerTile key={tracker} />;
          })}
        </Row>
        <Button
          variant="text"
          icon="tune-variant"
          label="Choose trackers"
          disabled={!isFirstPullComplete}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollContent>
      {isSheetOpen && <TrackersSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
