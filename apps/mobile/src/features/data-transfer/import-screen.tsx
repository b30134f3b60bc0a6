import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useDiscardGuard } from '../../ui';
import { PreviewStep } from './preview-step';
import { SourcesStep } from './sources-step';
import { TaskDialog } from './task-dialog';
import { useBlockingTask } from './use-blocking-task';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const task = useBlockingTask();
  const { draft, isImported, ...actions } = useImport(task);

  // The guard must render as inactive before the screen can close without asking.
  useDiscardGuard(draft !== null && draft.plan.newRecords.length > 0 && !isImported);
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  return (
    <>
      {draft ? (
        <PreviewStep key={draft.file.id} draft={draft} actions={actions} />
      ) : (
        <SourcesStep onPickFile={actions.pickFile} />
      )}
      <TaskDialog task={task} />
    </>
  );
}
