import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SignInAgainButton } from '../features/sign-in';
import { useIsFirstPullComplete, useIsOffline, useSession } from '../services';
import {
  Icon,
  MAX_CONSTRAINED_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
  useFormatter,
  usePalette,
  type IconName,
} from '../ui';

function Banner({
  icon,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; text: string }>): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: palette.divider }]}>
      <Icon name={icon} size={18} color="text" />
      <Text
        variant="label"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </Row>
  );
}

function FirstPullBanner(): ReactNode {
  const { formatCount } = useFormatter();
  const pulledRecordCount = useStore(useSession().syncStatus, (status) => status.pulledRecordCount);
  const progressText =
    pulledRecordCount > 0 ? ` ${formatCount(pulledRecordCount, 'entry', 'entries')}` : '';
  return <Banner icon="cloud-download-outline" text={`Getting your history…${progressText}`} />;
}

export function SyncBanner(): ReactNode {
  const failure = useStore(useSession().syncStatus, (status) => status.failure);
  const isOffline = useIsOffline();
  const isFirstPullComplete = useIsFirstPullComplete();

  if (isOffline) return <Banner icon="cloud-off-outline" text="Offline – changes will sync" />;
  if (failure === 'unauthorized') {
    return (
      <Banner
        icon="account-alert-outline"
        text="Sign in again to sync. Your entries are safe here."
      >
        <SignInAgainButton />
      </Banner>
    );
  }
  if (failure === 'storage_error')
    return <Banner icon="cloud-alert-outline" text="Can't sync – free up storage on this phone" />;
  if (failure)
    return (
      <Banner icon="cloud-alert-outline" text="Can't sync – your entries are safe on this phone" />
    );
  return isFirstPullComplete ? null : <FirstPullBanner />;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
  },
  text: { flex: 1 },
});
