import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useToday } from '../../services';
import { Tile, useFormatter, type TileSummary } from '../../ui';
import { MoodButtons } from './mood-buttons';
import { MOOD_LABELS } from './mood-labels';
import { useLatestMoodEntry, useMoodActions } from './use-mood';

export function MoodTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatTimestampTime } = useFormatter();
  const { logMood } = useMoodActions();
  const entry = useLatestMoodEntry(useToday());
  const summary: TileSummary = entry
    ? {
        value: MOOD_LABELS[entry.mood],
        suffix: `at ${formatTimestampTime(entry.loggedAt)}`,
        caption: 'Tap a face to log another',
      }
    : { value: 'How do you feel?', caption: 'Nothing logged today' };

  return (
    <Tile
      tracker="mood"
      onPress={() => navigation.navigate('Mood')}
      summary={entry === undefined ? undefined : summary}
      wideControls={
        <MoodButtons selectedMood={entry?.mood} faceSize={38} onPress={(mood) => logMood(mood)} />
      }
    />
  );
}
