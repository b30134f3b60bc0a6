import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SingleChoiceProps } from '../controls';
import { Icon } from '../display';
import { ListRow, RadioRow } from '../lists';
import { spacing, type IconName } from '../theme';
import { Sheet } from './sheet';

interface ChoiceSheetProps {
  title: string;
  onClose: () => void;
}

/** Picks one of a few options, then closes. */
export function OptionSheet<Value>({
  title,
  onClose,
  options,
  value,
  onChange,
}: ChoiceSheetProps & SingleChoiceProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ marginHorizontal: -spacing.lg }}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({
  title,
  onClose,
  actions,
}: ChoiceSheetProps & { actions: readonly SheetAction[] }): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ marginHorizontal: -spacing.lg }}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            leading={
              <Icon name={action.icon} color={action.isDestructive ? 'error' : 'textSecondary'} />
            }
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
