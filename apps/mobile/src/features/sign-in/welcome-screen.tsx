import type { TrackerName } from '@all-one/domain/trackers';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { RouteProps } from '../../navigation/stack';
import { useServices } from '../../services';
import {
  Button,
  Column,
  IconBadge,
  MAX_CONSTRAINED_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
  TRACKER_STYLES,
  usePalette,
} from '../../ui';
import { readPendingEmail } from './pending-sign-in';

const TRACKERS: TrackerName[] = [
  'goals',
  'workouts',
  'expenses',
  'steps',
  'water',
  'habits',
  'attendance',
  'assignments',
  'mood',
];

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactNode {
  const services = useServices();
  const palette = usePalette();

  useEffect(() => {
    void readPendingEmail(services).then((email) => {
      if (email) navigation.navigate('SignInCode', { email });
    });
  }, [navigation, services]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row wraps gap="sm" style={styles.grid}>
          {TRACKERS.map((tracker) => (
            <Column
              key={tracker}
              align="center"
              gap="sm"
              style={[styles.cell, { backgroundColor: palette.surface }]}
            >
              <IconBadge name={TRACKER_STYLES[tracker].icon} color={tracker} size={48} isFilled />
              <Text
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              >
                {TRACKER_STYLES[tracker].title}
              </Text>
            </Column>
          ))}
        </Row>
        <Column gap="md">
          <Text variant="display" role="heading" align="center">
            All One{'\n'}Habit Tracker
          </Text>
          <Text color="textSecondary" align="center">
            Goals, fitness, money, study and mood.{'\n'}Nine trackers in one place.
          </Text>
        </Column>
      </ScrollView>
      <Column gap="md" style={styles.footer}>
        <Button
          variant="filled"
          size="large"
          label={services.signInButtonLabel}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <Text variant="caption" color="textSecondary" align="center">
          Once you’re signed in, logging works offline too.
        </Text>
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xl, padding: spacing.lg },
  grid: { alignSelf: 'center', width: '100%', maxWidth: 326 },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.md,
  },
  footer: { padding: spacing.lg },
});
