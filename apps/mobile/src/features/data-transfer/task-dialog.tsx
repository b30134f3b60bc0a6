import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, Dialog, ProgressBar, Row, useFormatter, usePalette } from '../../ui';
import type { BlockingTask } from './use-blocking-task';

export function TaskDialog({ task: { state, dismissFailure } }: { task: BlockingTask }): ReactNode {
  const { formatPercent } = useFormatter();
  const palette = usePalette();
  if (!state) return null;

  if (state.status === 'failed') {
    return (
      <Dialog title={state.title} message={state.message} onDismiss={dismissFailure}>
        <Row justify="flex-end">
          <Button variant="filled" label="OK" onPress={dismissFailure} />
        </Row>
      </Dialog>
    );
  }
  if (state.progress === undefined) {
    return (
      <Dialog title={state.title} message="Keep the app open.">
        {/* Unlike Paper's indicator, the native one turns while the JavaScript thread is busy. */}
        <ActivityIndicator size="large" color={palette.accent} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={state.title}
      message={`${formatPercent(state.progress * 100)} done. Keep the app open.`}
    >
      <ProgressBar progress={state.progress} />
    </Dialog>
  );
}
