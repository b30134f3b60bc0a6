import type { Mood } from '@all-one/domain/mood';
import type { ReactNode } from 'react';
import { Column, Icon, radius, usePalette, type IconName } from '../../ui';

export const MOOD_ICONS: Record<Mood, IconName> = {
  angry: 'emoticon-angry-outline',
  bad: 'emoticon-frown-outline',
  sad: 'emoticon-cry-outline',
  okay: 'emoticon-neutral-outline',
  good: 'emoticon-happy-outline',
  great: 'emoticon-excited-outline',
};

export function MoodFace({ mood, size }: { mood: Mood; size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        maxWidth: '100%',
        aspectRatio: 1,
        borderRadius: radius.full,
        backgroundColor: palette[mood],
      }}
    >
      <Icon name={MOOD_ICONS[mood]} size={Math.round(size * 0.68)} color="onMood" />
    </Column>
  );
}
