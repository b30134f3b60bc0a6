import type { StoredRecord } from '@all-one/domain/collections';
import { toDisplayValue } from '@all-one/domain/units';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useDisplayUnit } from '../../services';
import { DeletableRow, Icon, useFormatter } from '../../ui';
import { useWaterActions } from './use-water';

export const WaterEntryRow = memo(function WaterEntryRow({
  entry,
}: {
  entry: StoredRecord<'waterEntries'>;
}): ReactNode {
  const navigation = useAppNavigation();
  const { formatQuantity, formatTimestampTime } = useFormatter();
  const { deleteEntry } = useWaterActions();
  const unit = useDisplayUnit('volume');
  const volumeText = formatQuantity(toDisplayValue(entry.volumeMl, unit), unit);
  const timeText = formatTimestampTime(entry.loggedAt);

  return (
    <DeletableRow
      leading={<Icon name="water" size={20} />}
      title={volumeText}
      value={timeText}
      accessibilityLabel={`Edit ${volumeText} at ${timeText}`}
      onPress={() => navigation.navigate('WaterEntryForm', { entry })}
      deleteLabel={`Delete ${volumeText} at ${timeText}`}
      onDelete={() => deleteEntry(entry)}
    />
  );
});
