import { useState, type ReactNode } from 'react';
import { useIsFirstPullComplete } from '../../services';
import {
  EmptyState,
  FormatterProvider,
  IconButton,
  PeriodSelector,
  Screen,
  SectionedList,
  useFormatter,
} from '../../ui';
import { HealthConnectSwitch, HealthPrivacyRow } from './health-connect-rows';
import { SensorNotice } from './sensor-notice';
import { StepChartCard } from './step-chart-card';
import { StepDayCard } from './step-day-card';
import { StepGoalSheet } from './step-goal-sheet';
import { StepTotalRow } from './step-total-row';
import { useStepTracking } from './step-tracking-provider';
import { useCalendarToday } from './use-calendar-today';
import { useStepTotals } from './use-steps';
import { useTrailingPeriod } from './use-trailing-period';

function StepsContent(): ReactNode {
  const { today } = useFormatter();
  const { healthConnectReader } = useStepTracking();
  const periodControl = useTrailingPeriod();
  const { period } = periodControl;
  const totals = useStepTotals(period);
  const historyItems = totals
    ?.filter((total) => total.stepCount > 0)
    .map((total) => ({ id: total.date, total }))
    .reverse();

  return (
    <SectionedList
      header={
        <>
          <SensorNotice />
          <StepDayCard date={period.unit === 'day' ? period.startDate : today} />
          {healthConnectReader && <HealthConnectSwitch reader={healthConnectReader} />}
          <PeriodSelector control={periodControl} label={periodControl.label} />
          {totals && period.unit !== 'day' && <StepChartCard totals={totals} />}
        </>
      }
      sections={historyItems && [{ key: 'history', title: 'History', items: historyItems }]}
      renderItem={({ total }) => <StepTotalRow {...total} />}
      emptyState={
        <EmptyState
          icon="walk"
          title="No steps counted"
          message="Carry your phone on a walk, and your steps show here."
        />
      }
      footer={totals && healthConnectReader && <HealthPrivacyRow />}
    />
  );
}

export function StepsScreen(): ReactNode {
  const formatter = useFormatter();
  const today = useCalendarToday();
  const isFirstPullComplete = useIsFirstPullComplete();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  return (
    <Screen
      title="Steps"
      accent="steps"
      actions={
        <IconButton
          icon="tune-variant"
          accessibilityLabel="Change step goal"
          disabled={!isFirstPullComplete}
          onPress={() => setIsGoalSheetOpen(true)}
        />
      }
    >
      <FormatterProvider {...formatter} today={today}>
        <StepsContent />
      </FormatterProvider>
      {isGoalSheetOpen && <StepGoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </Screen>
  );
}
