import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../ui';

/** The header and the rows of an exercise's sets share these widths. */
export const tableStyles = StyleSheet.create({
  table: { marginHorizontal: -spacing.sm },
  row: { borderRadius: radius.sm },
  numberColumn: { width: 32 },
  previousColumn: { flex: 4, minWidth: 0, marginLeft: spacing.xs },
  valueColumn: { flex: 3, minWidth: MIN_TOUCH_SIZE, marginLeft: spacing.xs },
  doneColumn: { width: MIN_TOUCH_SIZE },
});
