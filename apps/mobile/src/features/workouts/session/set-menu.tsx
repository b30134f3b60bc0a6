import { SET_TYPES, type SetType } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { AccentProvider, buildOptions, Button, Chip, Row, Sheet, type Option } from '../../../ui';
import { SET_TYPE_LABELS } from '../labels';

const TYPE_OPTIONS: Option<SetType | undefined>[] = [
  { value: undefined, label: 'Normal' },
  ...buildOptions(SET_TYPES, SET_TYPE_LABELS),
];

interface SetMenuProps {
  title: string;
  type: SetType | undefined;
  onTypeChange: (type: SetType | undefined) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function SetMenu({ title, type, onTypeChange, onDelete, onClose }: SetMenuProps): ReactNode {
  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row wraps gap="sm" role="radiogroup" aria-label="Set type">
        {TYPE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === type}
            onPress={() => closeAndRun(() => onTypeChange(value))}
          />
        ))}
      </Row>
      <AccentProvider accent="error">
        <Button icon="trash-can-outline" label="Delete set" onPress={() => closeAndRun(onDelete)} />
      </AccentProvider>
    </Sheet>
  );
}
