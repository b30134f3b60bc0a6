import { Platform } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import type { HomeWidget, WidgetEvent } from '../services/home-widget';
import { WidgetLayout } from './home-widget-layout';

/** Declared in app.config.ts. */
const WIDGET_NAME = 'Today';

function toWidgetEvent({ clickAction, clickActionData }: WidgetTaskHandlerProps): WidgetEvent {
  if (clickAction === 'addWater') return { kind: 'addWater' };
  if (clickAction === 'checkHabit' && typeof clickActionData?.habitId === 'string')
    return { kind: 'checkHabit', habitId: clickActionData.habitId };
  return { kind: 'refresh' };
}

export function createHomeWidget(): HomeWidget | null {
  if (Platform.OS !== 'android') return null;
  return {
    isAdded: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
    showContent: (content, colors) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => ({
          light: <WidgetLayout content={content} colors={colors.light} />,
          dark: <WidgetLayout content={content} colors={colors.dark} />,
        }),
      }),
    setEventHandler: (handleEvent) =>
      registerWidgetTaskHandler((props) => handleEvent(toWidgetEvent(props))),
  };
}
