import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { SingleChoiceProps } from '../controls';
import { Icon } from '../display';
import { LinkRow, type ListRowProps } from '../lists';
import { OptionSheet } from '../overlays';
import { spacing, type IconName } from '../theme';
import { FieldError } from './field-frame';

interface PickerRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'disabled' | 'control'
> {
  icon: IconName;
  errorMessage?: string;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A row that shows a value and opens a picker or a sheet to change it. It belongs in a `RowGroup`. */
export function PickerRow({
  icon,
  errorMessage,
  renderPicker,
  ...rowProps
}: PickerRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <LinkRow
        leading={<Icon name={icon} size={22} color="textSecondary" />}
        onPress={openPicker}
        {...rowProps}
      />
      {errorMessage !== undefined && (
        <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {isOpen && renderPicker(() => setIsOpen(false))}
    </View>
  );
}

/** A row that picks one of a few options in a sheet. */
export function OptionRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: SingleChoiceProps<Value> & Omit<PickerRowProps, 'value' | 'renderPicker'>): ReactNode {
  return (
    <PickerRow
      {...rowProps}
      value={options.find((option) => option.value === value)?.label}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
