import { MOODS, type Mood } from '@all-one/domain/mood';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONSTRAINED_FONT_SCALE, radius, Row, Text, Touchable, usePalette } from '../../ui';
import { MoodFace } from './mood-face';
import { MOOD_LABELS } from './mood-labels';

interface MoodButtonsProps {
  selectedMood: Mood | undefined;
  onPress: (mood: Mood) => void;
  faceSize?: number;
}

export function MoodButtons({ selectedMood, onPress, faceSize = 46 }: MoodButtonsProps): ReactNode {
  const palette = usePalette();
  return (
    <Row style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            accessibilityLabel={MOOD_LABELS[mood]}
            aria-selected={isSelected}
            onPress={() => onPress(mood)}
            style={styles.button}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? palette.accent : 'transparent' }]}
            >
              <MoodFace mood={mood} size={faceSize} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            >
              {MOOD_LABELS[mood]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, marginHorizontal: -6 },
  button: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { maxWidth: '100%', padding: 2, borderWidth: 2, borderRadius: radius.full },
});
