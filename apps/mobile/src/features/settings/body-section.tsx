import { BODY_WEIGHT_KG_RANGE, HEIGHT_CM_RANGE } from '@all-one/domain/profile';
import { toDisplayValue, toStoredValue, type Quantity } from '@all-one/domain/units';
import { getQuantityInputRules, type NumberRange } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { useDisplayUnit, useProfile, useUpdateProfile } from '../../services';
import {
  NumberSheet,
  PickerRow,
  RowGroup,
  SectionHeader,
  useFormatter,
  type IconName,
} from '../../ui';

interface MeasurementRowProps {
  field: 'heightCm' | 'weightKg';
  quantity: Quantity;
  storedRange: NumberRange;
  icon: IconName;
  title: string;
  hint: string;
  disabled: boolean;
}

function MeasurementRow({
  field,
  quantity,
  storedRange,
  hint,
  ...rowProps
}: MeasurementRowProps): ReactNode {
  const { formatQuantity, locale } = useFormatter();
  const updateProfile = useUpdateProfile();
  const unit = useDisplayUnit(quantity);
  const storedValue = useProfile()[field];
  const value = storedValue === undefined ? undefined : toDisplayValue(storedValue, unit);
  return (
    <PickerRow
      {...rowProps}
      value={value === undefined ? 'Not set' : formatQuantity(value, unit)}
      renderPicker={(closePicker) => (
        <NumberSheet
          title={rowProps.title}
          hint={hint}
          initialValue={value}
          rules={getQuantityInputRules(storedRange, unit, locale)}
          onSave={(newValue) => updateProfile({ [field]: toStoredValue(newValue, unit) })}
          onClear={() => updateProfile({ [field]: null })}
          onClose={closePicker}
        />
      )}
    />
  );
}

export function BodySection({ disabled }: { disabled: boolean }): ReactNode {
  const inchesHint = useProfile().units === 'imperial' ? ' 5 ft is 60 in, and 6 ft is 72 in.' : '';
  return (
    <>
      <SectionHeader title="Body" />
      <RowGroup>
        <MeasurementRow
          field="heightCm"
          quantity="height"
          storedRange={HEIGHT_CM_RANGE}
          icon="human-male-height"
          title="Height"
          hint={`Used to estimate the distance you walk.${inchesHint}`}
          disabled={disabled}
        />
        <MeasurementRow
          field="weightKg"
          quantity="weight"
          storedRange={BODY_WEIGHT_KG_RANGE}
          icon="scale-bathroom"
          title="Weight"
          hint="Used to estimate the calories your steps burn."
          disabled={disabled}
        />
      </RowGroup>
    </>
  );
}
