import type { ReactNode } from 'react';
import {
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
} from '../../ui';
import { SOURCE_LABELS } from './source-labels';

export function SourcesStep({ onPickFile }: { onPickFile: () => void }): ReactNode {
  return (
    <Screen
      title="Import"
      footer={
        <Button
          variant="filled"
          size="large"
          icon="file-outline"
          label="Choose a file"
          onPress={onPickFile}
        />
      }
    >
      <ScrollContent>
        <Text color="textSecondary">
          Bring your history with you. You’ll see what’s in the file before anything is added.
        </Text>
        <SectionHeader title="Works with" />
        <RowGroup>
          {Object.values(SOURCE_LABELS).map(({ title, hint, icon, accent }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={hint}
              leading={<IconBadge name={icon} color={accent} />}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
