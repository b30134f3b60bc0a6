import { ImportError } from '@all-one/importers/import';
import { WriteRejectedError } from '@all-one/sync/store';
import { useRef, useState } from 'react';
import { useServices } from '../../services';

export type TaskState =
  | { status: 'running'; title: string; progress?: number }
  | { status: 'failed'; title: string; message: string };

export type ProgressListener = (fraction: number) => void;

interface TaskTexts {
  title: string;
  failureTitle: string;
  /** Shown for an error that has no message for the user. */
  failureMessage: string;
}

export interface BlockingTask {
  state: TaskState | null;
  /** Has no effect while another task runs, and never rejects. */
  runTask: (
    texts: TaskTexts,
    task: (onProgress: ProgressListener) => Promise<void>,
  ) => Promise<void>;
  dismissFailure: () => void;
}

function getFailureMessage(error: unknown): string | undefined {
  if (error instanceof ImportError) return error.message;
  if (error instanceof WriteRejectedError)
    return 'Nothing was changed, because an entry is too large or has a character that can’t be stored.';
  return undefined;
}

export function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** The state of long work that `TaskDialog` shows. */
export function useBlockingTask(): BlockingTask {
  const { haptics, reportError } = useServices();
  const [state, setState] = useState<TaskState | null>(null);
  const isRunningRef = useRef(false);

  const runTask: BlockingTask['runTask'] = async (
    { title, failureTitle, failureMessage },
    task,
  ) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ status: 'running', title });
    try {
      // `task` can block the JavaScript thread, so the dialog must be drawn first.
      await waitForNextFrame();
      await task((progress) => setState({ status: 'running', title, progress }));
      setState(null);
    } catch (error) {
      if (!(error instanceof ImportError)) reportError(error);
      haptics.signalError();
      setState({
        status: 'failed',
        title: failureTitle,
        message: getFailureMessage(error) ?? failureMessage,
      });
    }
    isRunningRef.current = false;
  };

  return { state, runTask, dismissFailure: () => setState(null) };
}
