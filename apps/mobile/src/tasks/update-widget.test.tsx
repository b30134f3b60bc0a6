import { buildHabit } from '../../test/habit-records';
import { getButton } from '../../test/interactions';
import { restartHeadless, waitForRefresh } from '../../test/reminder-fixtures';
import { renderApp, runAndFlush } from '../../test/render-app';

async function renderWithWidget(records = buildHabit('Read')) {
  const app = await renderApp({ records, now: '2027-01-14T23:50' });
  await runAndFlush(() => app.device.homeWidget.addToHomeScreen());
  return { ...app, widget: app.device.homeWidget };
}

it('lists the habits that are due or done today', async () => {
  const { widget } = await renderWithWidget([
    ...buildHabit('Read', { checkedDates: ['2027-01-14'] }),
    ...buildHabit('Run'),
    ...buildHabit('Swim', { schedule: { weekdays: [0] } }),
  ]);

  expect(widget.content.getState().habits.items).toMatchObject([
    { name: 'Read', isDone: true },
    { name: 'Run', isDone: false },
  ]);
});

it('shows a drink that is logged in the app', async () => {
  const { user, widget } = await renderWithWidget();

  await user.press(getButton('Add 250 ml of water'));
  await waitForRefresh();

  expect(widget.content.getState().water.title).toBe('250 ml');
});

it('adds a drink for each tap with the app killed', async () => {
  const app = await renderWithWidget();
  await restartHeadless(app);

  await Promise.all([
    app.widget.emitEvent({ kind: 'addWater' }),
    app.widget.emitEvent({ kind: 'addWater' }),
  ]);

  expect(app.widget.content.getState().water.title).toBe('500 ml');
});

it.each([
  ['waterEntries', { kind: 'addWater' }],
  ['habitChecks', { kind: 'checkHabit', habitId: 'Read' }],
])('dates a tap after midnight with the new day in %s', async (collection, event) => {
  const app = await renderWithWidget();
  const { queryRecords } = await restartHeadless(app);
  jest.setSystemTime(new Date('2027-01-15T00:10'));

  await app.widget.emitEvent(event);

  expect(await queryRecords(collection)).toMatchObject([{ date: '2027-01-15' }]);
});

it('is cleared on sign-out', async () => {
  const { widget, getServices } = await renderWithWidget();

  await runAndFlush(() => getServices().sessionManager.signOut());

  expect(widget.content.getState()).toEqual({
    kind: 'message',
    text: 'Sign in to see today’s water and habits.',
  });
});
