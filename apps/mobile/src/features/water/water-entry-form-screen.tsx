import { toInstant, toLocalTime } from '@all-one/domain/dates';
import { formatNumberInput, parseValidNumber } from '@all-one/domain/numbers';
import { toDisplayValue, toStoredValue } from '@all-one/domain/units';
import { localDateSchema, localTimeSchema } from '@all-one/domain/validation';
import type { WaterEntry } from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { object } from 'yup';
import type { RouteProps } from '../../navigation/stack';
import { useDisplayUnit, useProfile, useToday } from '../../services';
import {
  Card,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  TimeField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import { useWaterActions } from './use-water';
import { useVolumeInputSchema } from './volume-input';

export function WaterEntryFormScreen({ route }: RouteProps<'WaterEntryForm'>): ReactNode {
  const { entry } = route.params;
  const { locale } = useFormatter();
  const { dayStartHour } = useProfile();
  const { updateEntry, deleteEntry } = useWaterActions();
  const today = useToday();
  const unit = useDisplayUnit('volume');

  const schema = object({
    volume: useVolumeInputSchema(),
    date: localDateSchema.required(),
    time: localTimeSchema.required(),
  });
  const initialValues = {
    volume: formatNumberInput(toDisplayValue(entry.volumeMl, unit), locale),
    date: entry.date,
    time: toLocalTime(new Date(entry.loggedAt)),
  };
  const form = useValidatedForm(schema, initialValues);

  function toEntry({ volume, date, time }: typeof initialValues): WaterEntry {
    return {
      date,
      loggedAt: toInstant(date, time, dayStartHour).toISOString(),
      volumeMl: toStoredValue(parseValidNumber(volume, locale), unit),
    };
  }

  return (
    <FormScreen
      title="Edit drink"
      accent="water"
      form={form}
      onSave={(values) =>
        updateEntry(entry.id, { before: toEntry(initialValues), after: toEntry(values) })
      }
      onDelete={() => deleteEntry(entry)}
    >
      <Card>
        <TextField
          control={form.control}
          name="volume"
          label="Amount"
          suffix={unit.label}
          inputMode="decimal"
        />
      </Card>
      <RowGroup>
        <DateField control={form.control} name="date" label="Date" maxDate={today} />
        <TimeField control={form.control} name="time" label="Time" />
      </RowGroup>
    </FormScreen>
  );
}
