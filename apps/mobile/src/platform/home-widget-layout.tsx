// The library calls these components as plain functions, so they cannot use hooks or fragments, or return null.
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ListWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
} from 'react-native-android-widget';
import type {
  WidgetColors,
  WidgetContent,
  WidgetHabit,
  WidgetSummary,
} from '../services/home-widget';

const TOUCH_SIZE = 48;
const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' } as const;

function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

function buildLinkProps(uri: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri } };
}

function WaterSection({
  water,
  colors,
}: {
  water: WidgetSummary['water'];
  colors: WidgetColors;
}): ReactElement {
  // The native side reads `flex` as an integer.
  const percent = Math.min(100, Math.round(water.progress * 100));
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={ROW_STYLE}>
        <FlexWidget
          {...buildLinkProps(water.url)}
          accessibilityLabel={`Water: ${water.title} ${water.caption}`}
          style={{ flex: 1, width: 0 }}
        >
          <TextWidget
            text={water.title}
            maxLines={1}
            style={{ fontSize: 22, fontWeight: '700', color: toHexColor(colors.text) }}
          />
          <TextWidget
            text={water.caption}
            maxLines={2}
            style={{ fontSize: 12, color: toHexColor(colors.textSecondary) }}
          />
        </FlexWidget>
        <FlexWidget
          clickAction="addWater"
          accessibilityLabel={`${water.buttonLabel} of water`}
          style={{
            ...CENTERED_STYLE,
            height: TOUCH_SIZE,
            paddingHorizontal: 16,
            borderRadius: TOUCH_SIZE / 2,
            backgroundColor: toHexColor(colors.water),
          }}
        >
          <TextWidget
            text={water.buttonLabel}
            style={{ fontSize: 14, fontWeight: '600', color: toHexColor(colors.onAccent) }}
          />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget
        style={{
          ...ROW_STYLE,
          marginVertical: 8,
          borderRadius: 3,
          backgroundColor: toHexColor(colors.divider),
        }}
      >
        <FlexWidget
          style={{
            flex: percent,
            width: 0,
            height: 6,
            borderRadius: 3,
            backgroundColor: toHexColor(colors.water),
          }}
        />
        <FlexWidget style={{ flex: 100 - percent, width: 0, height: 6 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function HabitRow({
  habit,
  url,
  colors,
}: {
  habit: WidgetHabit;
  url: string;
  colors: WidgetColors;
}): ReactElement {
  const { id, name, isDone } = habit;
  const clickProps = isDone
    ? buildLinkProps(url)
    : { clickAction: 'checkHabit', clickActionData: { habitId: id } };
  return (
    <FlexWidget
      {...clickProps}
      accessibilityLabel={`${name}, ${isDone ? 'done' : 'not done'}`}
      style={{ ...ROW_STYLE, height: TOUCH_SIZE }}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: 8 }}>
        <TextWidget
          text={name}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 16, color: toHexColor(isDone ? colors.textSecondary : colors.text) }}
        />
      </FlexWidget>
      <FlexWidget
        style={{
          ...CENTERED_STYLE,
          width: 32,
          height: 32,
          borderRadius: 8,
          borderWidth: 2,
          borderColor: toHexColor(colors.habits),
          backgroundColor: toHexColor(isDone ? colors.habits : colors.surface),
        }}
      >
        <TextWidget
          text={isDone ? '✓' : ''}
          allowFontScaling={false}
          style={{ fontSize: 18, fontWeight: '700', color: toHexColor(colors.onAccent) }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetLayout({
  content,
  colors,
}: {
  content: WidgetContent;
  colors: WidgetColors;
}): ReactElement {
  const frameStyle = {
    width: 'match_parent',
    height: 'match_parent',
    padding: 16,
    borderRadius: 16,
    backgroundColor: toHexColor(colors.surface),
  } as const;
  if (content.kind === 'message')
    return (
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={content.text}
        style={{ ...frameStyle, ...CENTERED_STYLE }}
      >
        <TextWidget
          text={content.text}
          style={{ fontSize: 14, textAlign: 'center', color: toHexColor(colors.textSecondary) }}
        />
      </FlexWidget>
    );

  const { water, habits } = content;
  return (
    <FlexWidget style={frameStyle}>
      <WaterSection water={water} colors={colors} />
      <TextWidget
        {...buildLinkProps(habits.url)}
        text={habits.title}
        maxLines={1}
        style={{
          paddingVertical: 4,
          fontSize: 14,
          fontWeight: '600',
          color: toHexColor(colors.habits),
        }}
      />
      <ListWidget>
        {habits.items.map((habit) => (
          <HabitRow key={habit.id} habit={habit} url={habits.url} colors={colors} />
        ))}
      </ListWidget>
    </FlexWidget>
  );
}
