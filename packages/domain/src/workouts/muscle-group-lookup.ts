import { BUILT_IN_EXERCISES } from './built-in-exercises';
import { splitNameIntoWords } from './exercise-suggestions';
import { MUSCLE_GROUPS, type MuscleGroup } from './schemas';

const EQUIPMENT_WORDS = new Set(['barbell', 'dumbbell', 'cable', 'machine', 'kettlebell']);

/** For names that match no built-in exercise. */
const KEYWORDS: Record<MuscleGroup, string[]> = {
  chest: ['chest', 'pec', 'bench'],
  back: ['back', 'lat', 'pulldown'],
  legs: ['leg', 'calf', 'glute', 'hip', 'hamstring', 'hamstring curl'],
  arms: ['biceps', 'triceps', 'forearm'],
  shoulders: ['shoulder', 'rear delt', 'military press'],
  core: ['ab', 'oblique', 'knee raise'],
  other: [],
};

function listSignificantWords(name: string): string[] {
  return splitNameIntoWords(name)
    .map((word) => word.replace(/s$/, ''))
    .filter((word) => !EQUIPMENT_WORDS.has(word));
}

/** Longest first, so that "leg curl" is tried before "curl". */
const PATTERNS = [
  ...BUILT_IN_EXERCISES,
  ...MUSCLE_GROUPS.flatMap((muscleGroup) =>
    KEYWORDS[muscleGroup].map((name) => ({ name, muscleGroup })),
  ),
]
  .map(({ name, muscleGroup }) => ({ words: listSignificantWords(name), muscleGroup }))
  .sort((a, b) => b.words.length - a.words.length);

/** Ignores case, word order, plurals and equipment, as in "Bench Press (Barbell)". Unknown names are `other`. */
export function findMuscleGroup(exerciseName: string): MuscleGroup {
  const nameWords = new Set(listSignificantWords(exerciseName));
  const pattern = PATTERNS.find(
    ({ words }) => nameWords.has(words.join('')) || words.every((word) => nameWords.has(word)),
  );
  return pattern?.muscleGroup ?? 'other';
}
