import type { ReactNode } from 'react';
import {
  Card,
  LinkRow,
  ListRow,
  RowGroup,
  ScrollContent,
  SwitchRow,
  Text,
  useFormatter,
} from '../../ui';
import { QuestionGroup } from './question-group';
import { SummaryCard } from './summary-card';
import type { ImportDraft } from './use-import';
import type { RecordSelection } from './use-record-selection';

interface SummaryTabProps {
  draft: ImportDraft;
  selection: RecordSelection;
  onAnswer: (questionId: string, answer: string) => void;
  onShowSkippedRows: () => void;
}

export function SummaryTab({
  draft,
  selection,
  onAnswer,
  onShowSkippedRows,
}: SummaryTabProps): ReactNode {
  const { formatCount } = useFormatter();
  const { source, questions, skippedRows, warnings } = draft.preview;
  const { existingRecords, deletedRecords, profilePatch } = draft.plan;
  const answerProps = { answers: draft.answers, onAnswer };

  return (
    <ScrollContent>
      <SummaryCard source={source} fileName={draft.file.name} records={selection.selectedRecords} />
      <RowGroup>
        {profilePatch && (
          <ListRow
            title="Daily goals and preferences"
            subtitle="Restored where you haven’t changed them here"
          />
        )}
        {existingRecords.length > 0 && (
          <ListRow
            title="Already in the app"
            subtitle="These stay as they are"
            value={formatCount(existingRecords.length, 'item')}
          />
        )}
        {deletedRecords.length > 0 && (
          <SwitchRow
            title="Bring back deleted items"
            subtitle={`You deleted ${formatCount(deletedRecords.length, 'item')} that this file has`}
            isOn={selection.restoresDeleted}
            onChange={selection.setRestoresDeleted}
          />
        )}
        {skippedRows.length > 0 && (
          <LinkRow
            title="Skipped"
            value={formatCount(skippedRows.length, 'row')}
            onPress={onShowSkippedRows}
          />
        )}
      </RowGroup>
      <QuestionGroup
        title="Check these answers"
        questions={questions.filter(({ kind }) => kind !== 'layout')}
        {...answerProps}
      />
      {warnings.length > 0 && (
        <Card title="Before you import">
          {warnings.map((warning) => (
            <Text key={warning} variant="label" weight="regular" color="textSecondary">
              {warning}
            </Text>
          ))}
        </Card>
      )}
      <QuestionGroup
        title="Columns"
        questions={questions.filter(({ kind }) => kind === 'layout')}
        {...answerProps}
      />
    </ScrollContent>
  );
}
