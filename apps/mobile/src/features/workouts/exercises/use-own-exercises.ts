import type { StoredRecord } from '@all-one/domain/collections';
import { listDistinctExercises } from '@all-one/domain/workouts';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../services';

const FIRST_PAGE_SIZE = 100;

/** The latest record of each exercise that the user has logged, newest first. Recent ones load first, then all. */
export function useOwnExercises(): StoredRecord<'exercises'>[] | undefined {
  const [limit, setLimit] = useState<number | undefined>(FIRST_PAGE_SIZE);
  const history = useRecords('exercises', { order: 'descending', limit });
  if (history && history.length === limit) setLimit(undefined);
  return useMemo(() => history && listDistinctExercises(history), [history]);
}
