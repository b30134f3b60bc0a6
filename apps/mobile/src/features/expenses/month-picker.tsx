import { addMonths, getMonthRange } from '@all-one/domain/dates';
import { useState, type ReactNode } from 'react';
import {
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  OptionSheet,
  Row,
  Text,
  Touchable,
  useFormatter,
  type Option,
  type PeriodControl,
} from '../../ui';

const OPTION_COUNT = 36;
const MAX_LATER_OPTION_COUNT = 12;

/** Steps through months, or jumps to one near the selected month. It stops at the current month. */
export function MonthPicker({ control }: { control: PeriodControl }): ReactNode {
  const { formatDate, today } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { startDate } = control.period;
  const label = formatDate(startDate, 'longMonthYear');

  function listMonthOptions(): Option<string>[] {
    const laterDate = addMonths(startDate, MAX_LATER_OPTION_COUNT);
    const latestDate = laterDate < today ? laterDate : getMonthRange(today).startDate;
    return Array.from({ length: OPTION_COUNT }, (_, index) => {
      const value = addMonths(latestDate, -index);
      return { value, label: formatDate(value, 'longMonthYear') };
    });
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous month"
        onPress={control.showPrevious}
      />
      <Touchable
        accessibilityLabel={`Month, ${label}`}
        onPress={() => setIsOpen(true)}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          flexShrink: 1,
          minHeight: MIN_TOUCH_SIZE,
        }}
      >
        <Text weight="semibold" align="center">
          {label}
        </Text>
        <Icon name="menu-down" color="text" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next month"
        disabled={control.isCurrent}
        onPress={control.showNext}
      />
      {isOpen && (
        <OptionSheet
          title="Month"
          options={listMonthOptions()}
          value={startDate}
          onChange={control.showDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
