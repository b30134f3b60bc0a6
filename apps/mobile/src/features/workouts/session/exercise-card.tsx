import { MAX_SET_COUNT, type WorkoutExercise } from '@all-one/domain/workouts';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/stack';
import {
  ActionSheet,
  Button,
  Card,
  IconButton,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Tag,
  Text,
  Touchable,
  type SheetAction,
} from '../../../ui';
import { MUSCLE_GROUP_LABELS } from '../labels';
import { ExerciseNoteSheet } from './exercise-note-sheet';
import { SetTable } from './set-table';
import { useExerciseActions } from './use-exercise-actions';

interface ExerciseCardProps {
  exercise: WorkoutExercise;
  isFirst: boolean;
  isLast: boolean;
  startsRestTimer: boolean;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  isFirst,
  isLast,
  startsRestTimer,
}: ExerciseCardProps): ReactNode {
  const { id, name, muscleGroup, note, sets } = exercise;
  const navigation = useAppNavigation();
  const actions = useExerciseActions(exercise);
  const [openSheet, setOpenSheet] = useState<'menu' | 'note' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openDetail = (): void => navigation.navigate('ExerciseDetail', { exerciseId: id });

  const moveUp: SheetAction = {
    label: 'Move up',
    icon: 'arrow-up',
    onPress: () => actions.moveExercise(-1),
  };
  const moveDown: SheetAction = {
    label: 'Move down',
    icon: 'arrow-down',
    onPress: () => actions.moveExercise(1),
  };
  const menuActions: SheetAction[] = [
    { label: 'History and records', icon: 'trophy-outline', onPress: openDetail },
    {
      label: note ? 'Edit note' : 'Add note',
      icon: 'note-edit-outline',
      onPress: () => setOpenSheet('note'),
    },
    ...(isFirst ? [] : [moveUp]),
    ...(isLast ? [] : [moveDown]),
    {
      label: 'Remove exercise',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: actions.deleteExercise,
    },
  ];

  return (
    <Card>
      <Row style={styles.header}>
        <Touchable accessibilityLabel={`${name} history`} onPress={openDetail} style={styles.title}>
          <Row wraps style={styles.titleRow}>
            <Text variant="heading">{name}</Text>
            <Tag label={MUSCLE_GROUP_LABELS[muscleGroup]} />
          </Row>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          accessibilityLabel={`Options for ${name}`}
          onPress={() => setOpenSheet('menu')}
        />
      </Row>
      {Boolean(note) && (
        <Text variant="label" weight="regular" color="textSecondary">
          {note}
        </Text>
      )}
      <SetTable exercise={exercise} actions={actions} startsRestTimer={startsRestTimer} />
      <Row style={styles.footer}>
        <Button
          variant="text"
          size="small"
          icon="plus"
          label="Add set"
          accessibilityLabel={`Add set to ${name}`}
          disabled={sets.length >= MAX_SET_COUNT}
          onPress={actions.addSet}
        />
      </Row>
      {openSheet === 'menu' && (
        <ActionSheet title={name} actions={menuActions} onClose={closeSheet} />
      )}
      {openSheet === 'note' && (
        <ExerciseNoteSheet
          exerciseName={name}
          initialNote={note}
          onSave={actions.saveNote}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
});

// The negative margins reclaim the empty parts of the buttons' touch areas.
const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  titleRow: { columnGap: spacing.sm },
  footer: { margin: -spacing.sm, marginLeft: -spacing.md },
});
