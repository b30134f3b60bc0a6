import { MAX_NAME_LENGTH } from '@all-one/domain/validation';
import { suggestExercises, type ExerciseDefinition } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RouteProps } from '../../../navigation/stack';
import {
  Icon,
  ListRow,
  Screen,
  SectionedList,
  spacing,
  TextInput,
  type ListSection,
} from '../../../ui';
import { MUSCLE_GROUP_LABELS } from '../labels';
import { useSessionActions } from '../session/use-session-actions';
import { useSingleFlight } from '../use-single-flight';
import { NewExerciseCard } from './new-exercise-card';
import { useOwnExercises } from './use-own-exercises';

function buildSection(
  title: string,
  definitions: readonly ExerciseDefinition[],
): ListSection<ExerciseDefinition & { id: string }> {
  return {
    key: title,
    title,
    items: definitions.map((definition) => ({ ...definition, id: definition.name })),
  };
}

export function AddExerciseScreen({ navigation, route }: RouteProps<'AddExercise'>): ReactNode {
  const { addExercise } = useSessionActions();
  const runSingleFlight = useSingleFlight();
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim().replace(/\s+/g, ' ');
  const ownExercises = useOwnExercises();
  const suggestions = ownExercises && suggestExercises(ownExercises, typedName);

  function addAndClose(definition: ExerciseDefinition): Promise<void> {
    return runSingleFlight(async () => {
      if (await addExercise(route.params, definition)) navigation.goBack();
    });
  }

  return (
    <Screen title="Add exercise" accent="workouts" backButton="close">
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <TextInput
          label="Exercise name"
          isLabelHidden
          icon="magnify"
          fillColor="surface"
          placeholder="Search, or type a new name"
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <SectionedList
        sections={
          suggestions && [
            buildSection('Your exercises', suggestions.ownExercises),
            buildSection('Suggestions', suggestions.builtInExercises),
          ]
        }
        renderItem={(definition) => (
          <ListRow
            title={definition.name}
            value={MUSCLE_GROUP_LABELS[definition.muscleGroup]}
            trailing={<Icon name="plus" size={20} />}
            accessibilityLabel={`Add ${definition.name}`}
            onPress={() => addAndClose(definition)}
          />
        )}
        footer={
          typedName !== '' &&
          suggestions?.hasExactMatch === false && (
            <NewExerciseCard name={typedName} onAdd={addAndClose} />
          )
        }
      />
    </Screen>
  );
}
