import { useState, type ReactNode } from 'react';
import { TRACKER_ROUTES } from '../../navigation/tracker-routes';
import type { RouteProps } from '../../navigation/stack';
import {
  IconBadge,
  ListRow,
  PeriodSelector,
  Screen,
  SectionedList,
  TRACKER_STYLES,
  useFormatter,
  usePeriod,
} from '../../ui';
import { useDayLog } from './use-day-log';
import { PatternsSection } from './patterns-section';
import { ReviewCard } from './review-card';
import { useReview } from './use-insights';

export function InsightsScreen({ navigation }: RouteProps<'Insights'>): ReactNode {
  const { formatTimestampTime } = useFormatter();
  const periodControl = usePeriod('week');
  const { period } = periodControl;
  const review = useReview(period);
  const logItems = useDayLog(period.unit === 'day' ? review : undefined);

  // The patterns read 26 weeks of records, so they start loading only after the first review is shown.
  const [hasShownReview, setHasShownReview] = useState(false);
  if (review && !hasShownReview) setHasShownReview(true);

  return (
    <Screen title="Insights">
      <SectionedList
        header={
          <>
            <PeriodSelector control={periodControl} />
            {review && <ReviewCard review={review} />}
          </>
        }
        sections={[{ key: 'log', title: 'Everything logged', items: logItems }]}
        renderItem={({ tracker, title, detail, loggedAt }) => (
          <ListRow
            leading={<IconBadge name={TRACKER_STYLES[tracker].icon} color={tracker} size={32} />}
            title={title}
            subtitle={[TRACKER_STYLES[tracker].title, detail].filter(Boolean).join(' · ')}
            value={loggedAt && formatTimestampTime(loggedAt)}
            onPress={() => navigation.navigate(TRACKER_ROUTES[tracker])}
          />
        )}
        footer={hasShownReview && <PatternsSection />}
      />
    </Screen>
  );
}
