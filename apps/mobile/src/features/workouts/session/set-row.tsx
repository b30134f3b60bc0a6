import {
  isCompletedSet,
  type ExerciseSet,
  type RecordMetric,
  type SetColumn,
  type SetField,
} from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Checkbox,
  Column,
  FieldError,
  MAX_CONSTRAINED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Tag,
  Text,
  Touchable,
  useFormatter,
  usePalette,
} from '../../../ui';
import { RECORD_LABELS, SET_TYPE_LABELS } from '../labels';
import { useWorkoutFormatter } from '../use-workout-formatter';
import { SetMenu } from './set-menu';
import { tableStyles } from './set-table-layout';
import { getSetInputError, SetValueInput, type ValueDraft } from './set-value-input';

function PreviousSetCell({ set }: { set: ExerciseSet | null | undefined }): ReactNode {
  const { formatSet } = useWorkoutFormatter();
  if (set === undefined) return <View style={tableStyles.previousColumn} />;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      aria-label={`Last time: ${set ? formatSet(set) : 'none'}`}
      style={tableStyles.previousColumn}
    >
      {set ? formatSet(set) : '–'}
    </Text>
  );
}

interface SetRowProps {
  exerciseName: string;
  setNumber: number;
  set: ExerciseSet;
  /** Undefined while it loads, and null when there is none. */
  previousSet: ExerciseSet | null | undefined;
  brokenRecord: RecordMetric | undefined;
  columns: readonly SetColumn[];
  onChange: (patch: ExerciseSet) => Promise<boolean>;
  onComplete: () => void;
  onDelete: () => void;
}

export function SetRow({
  exerciseName,
  setNumber,
  set,
  previousSet,
  brokenRecord,
  columns,
  onChange,
  onComplete,
  onDelete,
}: SetRowProps): ReactNode {
  const palette = usePalette();
  const { locale, formatNumber } = useFormatter();
  const [drafts, setDrafts] = useState<Partial<Record<SetField, ValueDraft>>>({});
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCompleted = isCompletedSet(set);
  const setName = `${exerciseName} ${set.type === 'warmUp' ? 'warm-up' : 'set'} ${formatNumber(setNumber)}`;
  const errorMessage = columns.map(({ field }) => drafts[field]?.errorMessage).find(Boolean);

  function setDraft(field: SetField, draft: ValueDraft | undefined): void {
    setDrafts((currentDrafts) => ({ ...currentDrafts, [field]: draft }));
  }

  function completeSet(): void {
    if (errorMessage) return;
    const emptyColumn = columns.find(
      ({ field, isRequired }) =>
        isRequired && set[field] === undefined && !drafts[field]?.text.trim(),
    );
    if (emptyColumn) {
      setDraft(emptyColumn.field, {
        text: '',
        initialValue: undefined,
        errorMessage: getSetInputError('', emptyColumn, locale),
      });
      return;
    }
    Keyboard.dismiss();
    onComplete();
  }

  return (
    <Column style={[tableStyles.row, isCompleted && { backgroundColor: palette.accentTint }]}>
      <Row>
        <Touchable
          accessibilityLabel={`Options for ${setName}`}
          onPress={() => setIsMenuOpen(true)}
          hitSlop={{ left: spacing.sm, right: spacing.sm }}
          style={[tableStyles.numberColumn, styles.numberButton]}
        >
          <Text
            variant="label"
            weight="semibold"
            color="accent"
            align="center"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {set.type ? SET_TYPE_LABELS[set.type].charAt(0) : formatNumber(setNumber)}
          </Text>
        </Touchable>
        <PreviousSetCell set={previousSet} />
        {columns.map((column) => (
          <View key={column.field} style={tableStyles.valueColumn}>
            <SetValueInput
              accessibilityLabel={`${setName} ${column.unit.label}`}
              column={column}
              storedValue={set[column.field]}
              draft={drafts[column.field]}
              isCompleted={isCompleted}
              onDraftChange={(draft) => setDraft(column.field, draft)}
              onSave={(storedValue) => onChange({ [column.field]: storedValue })}
            />
          </View>
        ))}
        <Checkbox
          accessibilityLabel={`${setName} done`}
          isChecked={isCompleted}
          onPress={isCompleted ? () => onChange({ isPlanned: true }) : completeSet}
        />
      </Row>
      {errorMessage !== undefined && (
        <View style={styles.message}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {brokenRecord && (
        <View aria-live="polite" style={styles.message}>
          <Tag icon="trophy" label={`New record: ${RECORD_LABELS[brokenRecord]}`} />
        </View>
      )}
      {isMenuOpen && (
        <SetMenu
          title={setName}
          type={set.type}
          onTypeChange={(type) => onChange({ type })}
          onDelete={onDelete}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  numberButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  message: { alignItems: 'flex-start', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
