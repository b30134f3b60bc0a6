import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { Icon, Row, Text } from '../display';
import {
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  TEXT_VARIANTS,
  usePalette,
  type ColorName,
  type IconName,
  type TextVariant,
} from '../theme';
import { FieldFrame } from './field-frame';
import type { FieldProps } from './use-validated-form';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  /** For a field whose placeholder or surroundings already name it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  variant?: TextVariant;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A button inside the field. */
  action?: ReactNode;
  /** The default suits a field on a card or a sheet. */
  fillColor?: ColorName;
  onBlur?: () => void;
}

/** A text input outside a form, such as a search box. */
export function TextInput({
  label,
  isLabelHidden,
  errorMessage,
  variant = 'body',
  icon,
  prefix,
  suffix,
  action,
  fillColor = 'background',
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorderColor = isFocused ? palette.accent : palette.divider;
  const { fontSize, fontFamily } = TEXT_VARIANTS[variant];

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} errorMessage={errorMessage}>
      <Row
        gap="sm"
        style={[
          styles.box,
          {
            backgroundColor: palette[fillColor],
            borderColor: errorMessage ? palette.error : focusBorderColor,
          },
          !action && styles.boxWithoutAction,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {prefix !== undefined && (
          <Text variant={variant} color="textSecondary" style={styles.affix}>
            {prefix}
          </Text>
        )}
        <NativeTextInput
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            { fontSize, fontFamily, color: palette.text },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" style={styles.affix}>
            {suffix}
          </Text>
        )}
        {action}
      </Row>
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, string> & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.sm, borderWidth: 1.5, paddingLeft: spacing.md },
  boxWithoutAction: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
});
