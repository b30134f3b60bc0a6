import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from '../controls';
import { Row, Text } from '../display';
import {
  AccentProvider,
  MAX_CONSTRAINED_FONT_SCALE,
  radius,
  spacing,
  usePalette,
  type AccentName,
} from '../theme';
import { ScreenFocusContext } from './screen-focus-context';

const MAX_LARGE_TITLE_LENGTH = 20;

/** App-wide content that the focused screen lays out. */
export interface ScreenSlots {
  banner?: ReactNode;
  snackbar?: ReactNode;
}

export const ScreenSlotsContext = createContext<ScreenSlots>({});

export interface ScreenProps {
  title: string;
  accent?: AccentName;
  backButton?: 'back' | 'close' | 'none';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  floatingButton?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
  /** Stays at the bottom, and rises with the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen. Its body is a `ScrollContent` or a `SectionedList`. */
export function Screen({
  title,
  accent = 'text',
  backButton = 'back',
  actions,
  floatingButton,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const slots = useContext(ScreenSlotsContext);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardOffset = { opened: insets.bottom };

  return (
    <ScreenFocusContext value={isFocused}>
      <AccentProvider accent={accent}>
        <View
          style={[
            styles.fill,
            {
              backgroundColor: palette.background,
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <Row style={[styles.header, backButton === 'none' && styles.headerWithoutButton]}>
            {backButton === 'back' && (
              <IconButton
                icon="arrow-left"
                accessibilityLabel="Back"
                onPress={() => navigation.goBack()}
              />
            )}
            {backButton === 'close' && (
              <IconButton
                icon="close"
                accessibilityLabel="Close"
                onPress={() => navigation.goBack()}
              />
            )}
            <Text
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              weight="bold"
              maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
              role="heading"
              numberOfLines={title.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              minimumFontScale={0.6}
              style={styles.fill}
            >
              {title}
            </Text>
            {actions}
          </Row>
          {isFocused && slots.banner}
          <View style={styles.fill}>
            {children}
            <KeyboardStickyView
              offset={keyboardOffset}
              pointerEvents="box-none"
              style={[styles.overlay, { bottom: footer ? 0 : insets.bottom + spacing.sm }]}
            >
              {isFocused && slots.snackbar}
              {floatingButton && (
                <View style={styles.floatingButton}>
                  <Button
                    variant="filled"
                    size="large"
                    icon="plus"
                    maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                    {...floatingButton}
                  />
                </View>
              )}
            </KeyboardStickyView>
          </View>
          {footer ? (
            <KeyboardStickyView
              offset={keyboardOffset}
              style={[
                styles.footer,
                {
                  backgroundColor: palette.surface,
                  borderColor: palette.divider,
                  paddingBottom: insets.bottom + spacing.md,
                },
              ]}
            >
              {footer}
            </KeyboardStickyView>
          ) : null}
        </View>
      </AccentProvider>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 56, padding: spacing.xs },
  headerWithoutButton: { paddingLeft: spacing.lg },
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  floatingButton: {
    alignSelf: 'flex-end',
    margin: spacing.sm,
    borderRadius: radius.full,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.24)',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
