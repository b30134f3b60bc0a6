import { toLocalDate } from '@all-one/domain/dates';
import { DAILY_GOAL_FIELDS, PROFILE_ID } from '@all-one/domain/profile';
import { buildCreateWrite, buildUpdateWrite, type RecordPatch } from '@all-one/sync/store';
import { useServices } from './contexts';
import { useProfile } from './profile-provider';
import { useCommitWrites } from './use-commit-writes';

/** The profile arrives with the first pull, so callers disable their controls until `useIsFirstPullComplete`. */
export function useUpdateProfile(): (patch: RecordPatch<'profile'>) => Promise<boolean> {
  const commitWrites = useCommitWrites();
  const profile = useProfile();
  const { clock } = useServices();

  return (patch) => {
    // Step dates change at midnight, regardless of the profile's dayStartHour.
    const dates = {
      stepGoal: toLocalDate(clock.now()),
      waterGoalMl: toLocalDate(clock.now(), profile.dayStartHour),
    };
    // `create` keeps the value from before today when a goal changes twice in one day.
    const goalChangeWrites = DAILY_GOAL_FIELDS.filter((field) => field in patch).map((field) =>
      buildCreateWrite('dailyGoalChanges', `${field}_${dates[field]}`, {
        field,
        date: dates[field],
        previousValue: profile[field],
      }),
    );
    return commitWrites([...goalChangeWrites, buildUpdateWrite('profile', PROFILE_ID, patch)]);
  };
}
