import { groupBy } from '@all-one/domain/arrays';
import { addMonths, getMonthRange, listDates } from '@all-one/domain/dates';
import {
  calculateDailyMoods,
  calculateMoodDistribution,
  MOODS,
  type MoodEntry,
} from '@all-one/domain/mood';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, MAX_CONSTRAINED_FONT_SCALE, Row, Text, useFormatter, usePalette } from '../../ui';
import { describeDistribution, MOOD_LABELS } from './mood-labels';

const MAX_DAYS_PER_MONTH = 31;
const CELL_HEIGHT = 20;

export function MoodYearGrid({
  year,
  entries,
}: {
  year: number;
  entries: readonly MoodEntry[];
}): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const moodByDate = calculateDailyMoods(entries);
  const entriesByMonth = groupBy(entries, (entry) => entry.date.slice(0, 7));
  const months = Array.from({ length: 12 }, (_, index) =>
    getMonthRange(addMonths(`${year}-01-01`, index)),
  );

  return (
    <>
      <Column style={styles.grid}>
        {months.map((month) => {
          const distribution = calculateMoodDistribution(
            entriesByMonth.get(month.startDate.slice(0, 7)) ?? [],
          );
          return (
            <Row
              key={month.startDate}
              accessible
              role="img"
              aria-label={`${formatter.formatDate(month.startDate, 'longMonth')}: ${describeDistribution(distribution, formatter)}`}
            >
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                style={styles.monthLabel}
              >
                {formatter.formatDate(month.startDate, 'month')}
              </Text>
              <Row fills>
                {listDates(month).map((date) => (
                  <View
                    key={date}
                    style={[
                      styles.cell,
                      {
                        backgroundColor: palette[moodByDate.get(date) ?? 'background'],
                        borderColor: palette.surface,
                      },
                    ]}
                  />
                ))}
              </Row>
            </Row>
          );
        })}
      </Column>
      <Row wraps gap="sm" justify="space-between" aria-hidden>
        {MOODS.map((mood) => (
          <Row key={mood} gap="xs">
            <View style={[styles.swatch, { backgroundColor: palette[mood] }]} />
            <Text variant="caption" color="textSecondary">
              {MOOD_LABELS[mood]}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  monthLabel: { width: 36 },
  cell: {
    width: `${100 / MAX_DAYS_PER_MONTH}%`,
    height: CELL_HEIGHT,
    borderWidth: 1,
    borderRadius: 3,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
