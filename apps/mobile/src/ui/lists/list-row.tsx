import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';
import { Touchable, type TouchableProps } from '../controls';
import { Icon, Row, Text } from '../display';
import { radius, spacing, usePalette, type ColorName } from '../theme';

const MIN_CONTENT_WIDTH = 88;
const SUBTITLE_LINE_COUNT = 3;

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  valueColor?: ColorName;
  /** Replaces `value`. Like it, this moves below the title when both do not fit. */
  figures?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content after `value`. */
  trailing?: ReactNode;
  /** A control with its own action, such as a checkbox. */
  control?: ReactNode;
  onPress?: () => void;
  /** The default joins `title`, `subtitle` and `value`. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  valueColor = 'textSecondary',
  figures,
  leading,
  trailing,
  control,
  onPress,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...touchableProps
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const contentStyle = [
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * fontScale },
    control === undefined && styles.contentWithoutControl,
  ];
  const content = (
    <>
      {leading}
      <Row fills wraps justify="space-between" style={styles.texts}>
        <View style={{ flexGrow: 1, flexBasis: `${Math.min(100, 50 * fontScale)}%` }}>
          <Text weight="medium" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={Math.ceil(SUBTITLE_LINE_COUNT * fontScale)}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {figures}
        {value !== undefined && (
          <Text variant="label" color={valueColor}>
            {value}
          </Text>
        )}
      </Row>
      {trailing}
    </>
  );

  return (
    <Row wraps justify="flex-end" style={[styles.row, { backgroundColor: palette.surface }]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {control}
    </Row>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow(props: ListRowProps & { onPress: () => void }): ReactNode {
  return (
    <ListRow trailing={<Icon name="chevron-right" size={20} color="textSecondary" />} {...props} />
  );
}

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean; onPress: () => void }): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" />}
      {...props}
    />
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      control={
        <Switch
          role="switch"
          aria-label={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          style={styles.switch}
        />
      }
      {...props}
    />
  );
}

export function RowDivider(): ReactNode {
  return <Divider style={styles.divider} />;
}

/** A card of a few rows, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.group, { backgroundColor: palette.surface }]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
  },
  contentWithoutControl: { paddingRight: spacing.md },
  texts: { columnGap: spacing.md },
  switch: { marginHorizontal: spacing.md },
  divider: { marginHorizontal: spacing.lg },
  group: { borderRadius: radius.md, overflow: 'hidden' },
});
