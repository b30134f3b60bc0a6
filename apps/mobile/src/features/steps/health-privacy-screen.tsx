import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column, IconButton, Row, spacing, Text, usePalette } from '../../ui';

const SECTIONS = [
  {
    title: 'What the app reads',
    text: 'Your daily step totals from Health Connect for the last 30 days, while sync is on and the app is open. It reads nothing else there, and writes nothing.',
  },
  {
    title: 'What they are used for',
    text: 'To show your steps, distance, calories, goals and insights. They are never sold, used for advertising or shared with anyone.',
  },
  {
    title: 'Where they are kept',
    text: 'On this phone, and in your account on our server so that your other phones show them too.',
  },
  {
    title: 'How to stop or delete',
    text: 'Turn off Sync Health Connect in Steps, or remove the permission in Health Connect. Totals already read stay in your account. Delete account, in Settings, removes them all.',
  },
];

/** A modal outside the navigators, because Health Connect can open it while the user is signed out. */
export function HealthPrivacyScreen({ onClose }: { onClose: () => void }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Column
        fills
        style={{
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <Row style={styles.header}>
          <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          <Text variant="title" role="heading">
            Steps and privacy
          </Text>
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          {SECTIONS.map(({ title, text }) => (
            <Card key={title} title={title}>
              <Text color="textSecondary">{text}</Text>
            </Card>
          ))}
        </ScrollView>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
