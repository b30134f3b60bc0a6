import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton, pickDate, pickTime, pressChart } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render-app';

function buildEntry(date, volumeMl) {
  const loggedAt = new Date(`${date}T09:30`).toISOString();
  return buildSetWrite('waterEntries', `${date}-${volumeMl}`, { loggedAt, date, volumeMl });
}

function renderWater(options = {}) {
  return renderApp({ initialRoute: 'Water', ...options });
}

function getRing() {
  return screen.getByRole('progressbar', { name: 'Water goal progress' });
}

describe('logging', () => {
  it('stores a quick amount with the current time and date', async () => {
    const { user, queryRecords } = await renderWater({ now: '2027-01-14T14:40:00' });

    await user.press(getButton('Add 250 ml'));

    expect(await queryRecords('waterEntries')).toMatchObject([
      { volumeMl: 250, date: '2027-01-14' },
    ]);
    expect(getButton('Edit 250 ml at 14:40')).toBeOnTheScreen();
  });

  it('confirms a log with a haptic', async () => {
    const { user, device } = await renderWater();

    await user.press(getButton('Add 250 ml'));

    expect(device.haptics.calls).toEqual(['confirmWrite']);
  });

  it('removes the new entry on Undo', async () => {
    const { user } = await renderWater();
    await user.press(getButton('Add 250 ml'));

    await user.press(getButton('Undo'));

    expect(screen.getByText('No water logged')).toBeOnTheScreen();
  });

  it('saves a custom amount and clears the field', async () => {
    const { user } = await renderWater();
    await user.type(screen.getByLabelText('Custom amount'), '1,250');

    await user.press(getButton('Save'));

    expect(getButton(/Edit 1,250 ml/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Custom amount')).toHaveDisplayValue('');
  });

  it('logs for the past day that the selector shows', async () => {
    const { user, queryRecords } = await renderWater({ now: '2027-01-14T14:40:00' });
    await user.press(getButton('Previous day'));

    await user.press(getButton('Add 500 ml'));

    expect(await queryRecords('waterEntries')).toMatchObject([{ date: '2027-01-13' }]);
  });

  it('meets a goal of 64 fl oz with 2 × 32 fl oz', async () => {
    const { user } = await renderWater({ profile: { units: 'imperial', waterGoalMl: 1893 } });

    await user.press(getButton('Add 32 fl oz'));
    await user.press(getButton('Add 32 fl oz'));

    expect(getRing()).toHaveTextContent(/100%/);
  });

  it('shows an error and no entry when the disk is full', async () => {
    const { user, device } = await renderWater();
    device.databaseFiles.isDiskFull = true;

    await user.press(getButton('Add 250 ml'));

    expect(screen.getByText(/Not saved. Free up storage/)).toBeOnTheScreen();
    expect(screen.getByText('No water logged')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('moves an entry to another date and time', async () => {
    const { user } = await renderWater({ records: [buildEntry('2027-01-14', 250)] });
    await user.press(getButton('Edit 250 ml at 09:30'));

    await user.press(getButton('Date, Today'));
    await pickDate('2027-01-13');
    await user.press(getButton('Time, 09:30'));
    await pickTime('21:05');
    await user.press(getButton('Save'));

    await user.press(getButton('Previous day'));
    expect(getButton('Edit 250 ml at 21:05')).toBeOnTheScreen();
  });

  it('keeps the stored millilitres when only the time is edited in imperial units', async () => {
    const { user, queryRecords } = await renderWater({
      profile: { units: 'imperial' },
      records: [buildEntry('2027-01-14', 250)],
    });
    await user.press(getButton('Edit 8.5 fl oz at 09:30'));

    await user.press(getButton('Time, 09:30'));
    await pickTime('10:00');
    await user.press(getButton('Save'));

    expect(await queryRecords('waterEntries')).toMatchObject([{ volumeMl: 250 }]);
  });

  it('asks before discarding an edit', async () => {
    const { user } = await renderWater({ records: [buildEntry('2027-01-14', 250)] });
    await user.press(getButton('Edit 250 ml at 09:30'));
    await user.type(screen.getByLabelText('Amount'), '0');

    await user.press(getButton('Close'));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('starts a new day at midnight while the screen is open', async () => {
    await renderWater({ now: '2027-01-14T23:58:00', records: [buildEntry('2027-01-14', 1000)] });

    await advanceTime(3 * 60_000);

    expect(screen.getByText('No water logged')).toBeOnTheScreen();
  });

  it('starts a new day on returning from the background', async () => {
    const { resumeAppAt } = await renderWater({ records: [buildEntry('2027-01-14', 1000)] });

    await resumeAppAt('2027-01-15T00:01:00');

    expect(screen.getByText('No water logged')).toBeOnTheScreen();
  });

  it.each([
    { weekStart: 1, expected: '500 ml total' },
    { weekStart: 0, expected: '750 ml total' },
  ])('totals the week that starts on weekday $weekStart', async ({ weekStart, expected }) => {
    const records = [buildEntry('2026-03-01', 250), buildEntry('2026-03-02', 500)];
    const { user } = await renderWater({
      now: '2026-03-02T12:00:00',
      profile: { weekStart },
      records,
    });

    await user.press(screen.getByRole('tab', { name: 'Week' }));

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it("shows a bar's value on press", async () => {
    const { user } = await renderWater({ records: [buildEntry('2027-01-11', 750)] });
    await user.press(screen.getByRole('tab', { name: 'Week' }));

    await pressChart(screen.getByRole('img', { name: /Water per day/ }), 0.05);

    expect(screen.getByText('Mon, Jan 11: 750 ml')).toBeOnTheScreen();
  });

  it('counts a streak longer than the first range that it loads', async () => {
    const records = Array.from({ length: 30 }, (_, index) =>
      buildEntry(`2027-01-${String(index + 1).padStart(2, '0')}`, 2000),
    );

    await renderWater({ now: '2027-01-31T08:00:00', records });

    expect(screen.getByText('Today · 30-day streak')).toBeOnTheScreen();
  });

  it('keeps a past day at goal after the goal is raised', async () => {
    const { user } = await renderWater({ records: [buildEntry('2027-01-13', 2000)] });

    await user.press(getButton('Change water goal'));
    await user.paste(screen.getByLabelText('Daily water goal'), '3000');
    await user.press(getButton('Save'));

    expect(screen.getByLabelText('3,000 ml goal')).toBeOnTheScreen();
    expect(screen.getByText('Today · 1-day streak')).toBeOnTheScreen();
  });
});
