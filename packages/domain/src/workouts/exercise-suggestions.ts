import { groupBy } from '../arrays';
import { BUILT_IN_EXERCISES } from './built-in-exercises';
import type { ExerciseDefinition } from './schemas';

export interface ExerciseSuggestions {
  ownExercises: ExerciseDefinition[];
  builtInExercises: ExerciseDefinition[];
  hasExactMatch: boolean;
}

export function splitNameIntoWords(name: string): string[] {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s\-–(),./]+/)
    .filter(Boolean);
}

/** Equal for "Pull-up", "pull up" and "Pullup". */
function getNameKey(name: string): string {
  return splitNameIntoWords(name).join('');
}

export function findExerciseByName<Item extends ExerciseDefinition>(
  exercises: readonly Item[],
  name: string,
): Item | undefined {
  const key = getNameKey(name);
  return exercises.find((exercise) => getNameKey(exercise.name) === key);
}

/** The first item of each name. */
export function listDistinctExercises<Item extends ExerciseDefinition>(
  history: readonly Item[],
): Item[] {
  return [...groupBy(history, (exercise) => exercise.name).values()].flatMap((group) =>
    group.slice(0, 1),
  );
}

/** The exercises whose name or muscle group contains every word of `searchText`. */
export function suggestExercises(
  ownExercises: readonly ExerciseDefinition[],
  searchText: string,
): ExerciseSuggestions {
  const searchWords = splitNameIntoWords(searchText);
  const ownKeys = new Set(ownExercises.map(({ name }) => getNameKey(name)));

  function matchesSearch({ name, muscleGroup }: ExerciseDefinition): boolean {
    return searchWords.every((word) => `${getNameKey(name)} ${muscleGroup}`.includes(word));
  }

  return {
    ownExercises: ownExercises.filter(matchesSearch),
    builtInExercises: BUILT_IN_EXERCISES.filter(
      (exercise) => matchesSearch(exercise) && !ownKeys.has(getNameKey(exercise.name)),
    ),
    hasExactMatch:
      findExerciseByName([...ownExercises, ...BUILT_IN_EXERCISES], searchText) !== undefined,
  };
}
