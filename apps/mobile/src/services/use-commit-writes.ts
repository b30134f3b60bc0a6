import { WriteRejectedError, type Write } from '@all-one/sync/store';
import { useMemo } from 'react';
import { useServices, useSession } from './contexts';

export interface CommitOptions {
  /** Shown with an Undo button. */
  undoMessage?: string;
  /** Replaces the default undo, which reverts the writes. */
  buildUndoWrites?: () => Write[];
  /** Omits the haptic, for a value that is saved on each keystroke. */
  isSilent?: boolean;
}

/** Resolves to whether the writes were saved. A failure has been shown to the user by then. */
export type CommitWrites = (writes: readonly Write[], options?: CommitOptions) => Promise<boolean>;

function getFailureMessage(error: unknown): string {
  if (!(error instanceof WriteRejectedError))
    return 'Not saved. Free up storage on this phone and try again.';
  if (error.code === 'record_not_found') return 'Not saved, because this has been deleted.';
  return 'Not saved, because a value is too large or has a character that can’t be stored.';
}

export function useCommitWrites(): CommitWrites {
  const { haptics, snackbar, reportError } = useServices();
  const { dataStore } = useSession();

  return useMemo(() => {
    const commitWrites: CommitWrites = async (
      writes,
      { undoMessage, buildUndoWrites, isSilent } = {},
    ) => {
      try {
        const { undoWrites } = await dataStore.writeBatch(writes);
        if (!isSilent) haptics.confirmWrite();
        if (undoMessage) {
          const onPress = (): void => void commitWrites(buildUndoWrites?.() ?? undoWrites);
          snackbar.showMessage({ text: undoMessage, action: { label: 'Undo', onPress } });
        }
        return true;
      } catch (error) {
        reportError(error);
        haptics.signalError();
        snackbar.showMessage({ text: getFailureMessage(error) });
        return false;
      }
    };
    return commitWrites;
  }, [dataStore, haptics, reportError, snackbar]);
}
