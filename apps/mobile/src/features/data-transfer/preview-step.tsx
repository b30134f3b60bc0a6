import { useState, type ReactNode } from 'react';
import { Button, IconButton, Screen, type Option } from '../../ui';
import { TabBar } from '../../ui/controls/tab-bar';
import { ExpenseRowsTab } from './expense-rows-tab';
import { PayeesTab } from './payees-tab';
import { SkippedRowsTab } from './skipped-rows-tab';
import { SOURCE_LABELS } from './source-labels';
import { SummaryTab } from './summary-tab';
import type { ImportActions, ImportDraft } from './use-import';
import { useRecordSelection } from './use-record-selection';

type TabName = 'summary' | 'payees' | 'rows' | 'skipped';

const SUMMARY_TAB: Option<TabName> = { value: 'summary', label: 'Summary' };
const SKIPPED_TAB: Option<TabName> = { value: 'skipped', label: 'Skipped' };
const EXPENSE_TABS: Option<TabName>[] = [
  SUMMARY_TAB,
  { value: 'payees', label: 'Payees' },
  { value: 'rows', label: 'Rows' },
  SKIPPED_TAB,
];

export function PreviewStep({
  draft,
  actions,
}: {
  draft: ImportDraft;
  actions: ImportActions;
}): ReactNode {
  const { preview, plan } = draft;
  const [tab, setTab] = useState<TabName>('summary');
  const selection = useRecordSelection(plan);
  const hasWrites = selection.selectedRecords.length > 0 || plan.profilePatch !== null;

  return (
    <Screen
      title="Import"
      accent={SOURCE_LABELS[preview.source].accent}
      actions={
        <IconButton
          icon="file-replace-outline"
          accessibilityLabel="Choose another file"
          onPress={actions.pickFile}
        />
      }
      footer={
        <Button
          variant="filled"
          size="large"
          label={hasWrites ? 'Import' : 'Nothing new to import'}
          disabled={!hasWrites}
          onPress={() => actions.importRecords(selection.selectedRecords)}
        />
      }
    >
      <TabBar
        options={preview.source === 'expenses' ? EXPENSE_TABS : [SUMMARY_TAB, SKIPPED_TAB]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'summary' && (
        <SummaryTab
          draft={draft}
          selection={selection}
          onAnswer={actions.answerQuestion}
          onShowSkippedRows={() => setTab('skipped')}
        />
      )}
      {tab === 'payees' && <PayeesTab selection={selection} />}
      {tab === 'rows' && <ExpenseRowsTab selection={selection} />}
      {tab === 'skipped' && <SkippedRowsTab skippedRows={preview.skippedRows} />}
    </Screen>
  );
}
