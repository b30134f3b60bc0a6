import {
  assertFileSize,
  parseImportFileInSteps,
  type Answers,
  type ImportPreview,
  type ImportRecord,
  type ParseSteps,
} from '@all-one/importers/import';
import { useState } from 'react';
import { useDeviceLocale, useProfile, useServices, useSession, useToday } from '../../services';
import { buildImportWrites, planImport, type ImportPlan } from './import-plan';
import { waitForNextFrame, type BlockingTask, type ProgressListener } from './use-blocking-task';

const READ_TEXTS = {
  title: 'Reading the file',
  failureTitle: 'Can’t import this file',
  failureMessage: 'The file couldn’t be opened. Save it to this phone and try again.',
};
const WRITE_TEXTS = {
  title: 'Importing',
  failureTitle: 'Couldn’t import',
  failureMessage: 'Nothing was changed. Free up storage on this phone and try again.',
};

interface LoadedFile {
  /** Differs each time a file is picked. */
  id: string;
  name: string;
  bytes: Uint8Array;
}

/** A parsed file, of which nothing is written yet. */
export interface ImportDraft {
  file: LoadedFile;
  answers: Answers;
  preview: ImportPreview;
  plan: ImportPlan;
}

export interface ImportActions {
  pickFile: () => Promise<void>;
  answerQuestion: (questionId: string, answer: string) => Promise<void>;
  importRecords: (records: readonly ImportRecord[]) => Promise<void>;
}

interface ImportState {
  draft: ImportDraft | null;
  isImported: boolean;
}

async function runParseSteps(
  steps: ParseSteps<ImportPreview>,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  let step = steps.next();
  while (!step.done) {
    onProgress(step.value);
    await waitForNextFrame();
    step = steps.next();
  }
  return step.value;
}

export function useImport({ runTask }: BlockingTask): ImportState & ImportActions {
  const { files, createId, haptics, toasts } = useServices();
  const { dataStore } = useSession();
  const { currency, units } = useProfile();
  const { languageTag: locale } = useDeviceLocale();
  const today = useToday();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isImported, setIsImported] = useState(false);

  async function loadDraft(
    file: LoadedFile,
    answers: Answers,
    onProgress: ProgressListener,
  ): Promise<void> {
    const moodTags = await dataStore.queryRecords('moodTags');
    const steps = parseImportFileInSteps(file.bytes, {
      today,
      locale,
      currency,
      units,
      moodTags,
      answers,
    });
    const preview = await runParseSteps(steps, onProgress);
    setDraft({ file, answers, preview, plan: await planImport(preview.records, dataStore) });
  }

  return {
    draft,
    isImported,
    pickFile: () =>
      runTask(READ_TEXTS, async (onProgress) => {
        const file = await files.pickFile();
        if (!file) return;
        assertFileSize(file.byteCount);
        await loadDraft(
          { id: createId(), name: file.name, bytes: await file.readBytes() },
          {},
          onProgress,
        );
      }),
    answerQuestion: (questionId, answer) =>
      runTask(READ_TEXTS, async (onProgress) => {
        if (draft)
          await loadDraft(draft.file, { ...draft.answers, [questionId]: answer }, onProgress);
      }),
    importRecords: (records) =>
      runTask(WRITE_TEXTS, async (onProgress) => {
        if (!draft) return;
        await dataStore.writeImport(buildImportWrites(draft.plan, records), {
          fileName: draft.file.name,
          onProgress,
        });
        haptics.confirmWrite();
        toasts.showToast({ kind: 'done', title: 'Import finished' });
        setIsImported(true);
      }),
  };
}
