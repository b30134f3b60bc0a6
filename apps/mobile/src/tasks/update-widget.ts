import { formatDate } from '@all-one/domain/dates';
import { getHabitDay, isHabitDue } from '@all-one/domain/habits';
import { calculateWaterToday } from '@all-one/domain/water';
import { buildDeepLink } from '../navigation/deep-links';
import type { HomeWidget, WidgetContent, WidgetSummary } from '../services/home-widget';
import { getColors } from '../ui/theme/colors';
import { formatVolume, getDefaultDrink } from './default-drink';
import { loadHabitHistories, type TaskContext } from './task-context';

async function loadWaterSummary(context: TaskContext): Promise<WidgetSummary['water']> {
  const { dataStore, profile, locale, today } = context;
  const entries = await dataStore.queryRecords('waterEntries', {
    dateRange: { startDate: today, endDate: today },
  });
  const { volume, goalVolume } = calculateWaterToday(entries, today, profile);
  return {
    title: formatVolume(volume, context),
    // The date, not "today", because the widget is not redrawn at midnight.
    caption: `of ${formatVolume(goalVolume, context)} · ${formatDate(today, 'weekdayDayMonth', locale)}`,
    progress: volume / goalVolume,
    buttonLabel: getDefaultDrink(context).label,
    url: buildDeepLink('Water'),
  };
}

async function loadHabitSummary(context: TaskContext): Promise<WidgetSummary['habits']> {
  const { profile, today } = context;
  const histories = await loadHabitHistories(context, { startDate: today, endDate: today });
  const items = histories.flatMap((history) => {
    const { id, name } = history.habit;
    const isDone = getHabitDay(history, today, today).status === 'done';
    return isDone || isHabitDue(history, today, profile.weekStart) ? [{ id, name, isDone }] : [];
  });
  const doneCount = items.filter(({ isDone }) => isDone).length;
  return {
    title: items.length === 0 ? 'No habits due' : `Habits · ${doneCount} of ${items.length} done`,
    items,
    url: buildDeepLink('Habits'),
  };
}

async function loadWidgetContent(context: TaskContext | null): Promise<WidgetContent> {
  if (!context) return { kind: 'message', text: 'Sign in to see today’s water and habits.' };
  if (context.isAppLockEnabled)
    return { kind: 'message', text: 'App lock is on. Tap to open the app.' };
  return {
    kind: 'summary',
    water: await loadWaterSummary(context),
    habits: await loadHabitSummary(context),
  };
}

/** `context` is null when no user is signed in. */
export async function updateWidget(
  homeWidget: HomeWidget,
  context: TaskContext | null,
): Promise<void> {
  if (!(await homeWidget.isAdded())) return;
  await homeWidget.showContent(await loadWidgetContent(context), {
    light: getColors(false),
    dark: getColors(true),
  });
}
