import {
  calculateMoodDistribution,
  listTagDistributions,
  listWeekdayDistributions,
} from '@all-one/domain/mood';
import { useState, type ReactNode } from 'react';
import { useRecords } from '../../services';
import {
  AccentProvider,
  Button,
  Card,
  IconButton,
  PeriodStepper,
  Screen,
  ScrollContent,
  Text,
  useFormatter,
} from '../../ui';
import { DistributionRow } from './distribution-row';
import { describeDistribution } from './mood-labels';
import { MoodYearGrid } from './mood-year-grid';
import { TagSheet } from './tag-sheet';
import { useMoodActions, useMoodTags, type StoredMoodTag } from './use-mood';

export function MoodYearScreen(): ReactNode {
  const formatter = useFormatter();
  const tags = useMoodTags();
  const { renameTag, deleteTag } = useMoodActions();
  const currentYear = Number(formatter.today.slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const [editedTag, setEditedTag] = useState<StoredMoodTag | null>(null);
  const entries = useRecords('moodEntries', {
    dateRange: { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
  });

  async function deleteTagAndClose(tagId: string): Promise<void> {
    if (await deleteTag(tagId)) setEditedTag(null);
  }

  return (
    <Screen title="Year in moods" accent="mood">
      <ScrollContent>
        <PeriodStepper
          label={String(year)}
          unitName="year"
          onPrevious={() => setYear(year - 1)}
          onNext={() => setYear(year + 1)}
          hasNext={year < currentYear}
        />
        {entries && (
          <>
            <Card
              title="Every day"
              trailingText={describeDistribution(calculateMoodDistribution(entries), formatter)}
            >
              <MoodYearGrid year={year} entries={entries} />
            </Card>
            <Card title="By weekday" trailingText="% good or great">
              {listWeekdayDistributions(entries, formatter.weekStart).map(
                ({ weekday, ...distribution }) => (
                  <DistributionRow
                    key={weekday}
                    label={formatter.formatWeekday(weekday, 'longWeekday')}
                    distribution={distribution}
                  />
                ),
              )}
            </Card>
            <Card title="By activity" trailingText="% good or great">
              {listTagDistributions(entries, tags).map(({ tag, ...distribution }) => (
                <DistributionRow key={tag.id} label={tag.name} distribution={distribution}>
                  <IconButton
                    icon="pencil-outline"
                    color="textSecondary"
                    accessibilityLabel={`Edit ${tag.name}`}
                    onPress={() => setEditedTag(tag)}
                  />
                </DistributionRow>
              ))}
              {tags.length === 0 && (
                <Text color="textSecondary">
                  After you log a mood, add what you were doing to compare your activities here.
                </Text>
              )}
            </Card>
          </>
        )}
      </ScrollContent>
      {editedTag && (
        <TagSheet
          title="Edit activity"
          initialName={editedTag.name}
          otherTags={tags.filter(({ id }) => id !== editedTag.id)}
          onSave={(name) => renameTag(editedTag.id, name)}
          onClose={() => setEditedTag(null)}
        >
          <AccentProvider accent="error">
            <Button
              variant="text"
              icon="trash-can-outline"
              label="Delete activity"
              onPress={() => deleteTagAndClose(editedTag.id)}
            />
          </AccentProvider>
        </TagSheet>
      )}
    </Screen>
  );
}
