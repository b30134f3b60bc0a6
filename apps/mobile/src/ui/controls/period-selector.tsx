import type { PeriodUnit } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../display';
import { useFormatter } from '../format';
import { spacing } from '../theme';
import { IconButton } from './button';
import type { Option } from './option';
import { SegmentedControl } from './segmented-control';
import type { PeriodControl } from './use-period';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

interface PeriodStepperProps {
  label: string;
  /** Completes the buttons' labels: "Previous week". */
  unitName: string;
  onPrevious: () => void;
  onNext: () => void;
  hasNext: boolean;
}

export function PeriodStepper({
  label,
  unitName,
  onPrevious,
  onNext,
  hasNext,
}: PeriodStepperProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${unitName}`}
        onPress={onPrevious}
      />
      <Text
        variant="label"
        weight="semibold"
        align="center"
        aria-live="polite"
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${unitName}`}
        onPress={onNext}
        disabled={!hasNext}
      />
    </Row>
  );
}

interface PeriodSelectorProps {
  control: Omit<PeriodControl, 'showDate'>;
  /** The default names the period. */
  label?: string;
  allowsFuture?: boolean;
}

export function PeriodSelector({
  control,
  label,
  allowsFuture = false,
}: PeriodSelectorProps): ReactNode {
  const { formatPeriod } = useFormatter();
  const { period } = control;
  return (
    <Row wraps style={styles.selector}>
      <View style={styles.units}>
        <SegmentedControl options={UNIT_OPTIONS} value={period.unit} onChange={control.setUnit} />
      </View>
      <View style={styles.stepperContainer}>
        <PeriodStepper
          label={label ?? formatPeriod(period)}
          unitName={period.unit}
          onPrevious={control.showPrevious}
          onNext={control.showNext}
          hasNext={allowsFuture || !control.isCurrent}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { columnGap: spacing.md },
  units: { flexGrow: 1, maxWidth: '100%' },
  stepperContainer: { flexGrow: 1, flexBasis: 148 },
  // The buttons' touch areas are wider than their icons; the negative margins reclaim that space.
  stepper: { marginHorizontal: -spacing.md },
  label: { marginHorizontal: -spacing.lg, pointerEvents: 'none' },
});
