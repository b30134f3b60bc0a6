import { DAILY_GOAL_FIELDS, PROFILE_ID } from '@all-one/domain/profile';
import { buildCreateWrite, buildUpdateWrite, type RecordPatch } from '@all-one/sync/store';
import { useProfile } from './profile-provider';
import { useToday } from './today-provider';
import { useCommitWrites } from './use-commit-writes';

/** The profile arrives with the first pull, so callers disable their controls until `useIsFirstPullComplete`. */
export function useUpdateProfile(): (patch: RecordPatch<'profile'>) => Promise<boolean> {
  const commitWrites = useCommitWrites();
  const profile = useProfile();
  const today = useToday();

  return (patch) => {
    // `create` keeps the value from before today when a goal changes twice in one day.
    const goalChangeWrites = DAILY_GOAL_FIELDS.filter((field) => field in patch).map((field) =>
      buildCreateWrite('dailyGoalChanges', `${field}_${today}`, {
        field,
        date: today,
        previousValue: profile[field],
      }),
    );
    return commitWrites([...goalChangeWrites, buildUpdateWrite('profile', PROFILE_ID, patch)]);
  };
}
