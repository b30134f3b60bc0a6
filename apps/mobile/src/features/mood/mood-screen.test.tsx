import { addDays } from '@all-one/domain/dates';
import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { getButton } from '../../../test/interactions';
import { advanceTime, renderApp, runAndFlush } from '../../../test/render-app';

function buildEntry(date, mood, fields = {}) {
  const loggedAt = new Date(`${date}T09:30`).toISOString();
  return buildSetWrite('moodEntries', `${date}-${mood}`, { loggedAt, date, mood, ...fields });
}

function renderMood(options = {}) {
  return renderApp({ initialRoute: 'Mood', ...options });
}

function getFace(label) {
  return screen.getByLabelText(label);
}

describe('logging', () => {
  it('counts a mood at 01:37 in UTC+2 on its local date', async () => {
    const { user, queryRecords } = await renderMood({ now: '2026-06-03T01:37:00+02:00' });

    await user.press(getFace('Good'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ mood: 'good', date: '2026-06-03' }]);
  });

  it('counts a mood at 00:30 on the day before when the day starts at 3:00', async () => {
    const { user, queryRecords } = await renderMood({
      now: '2027-01-15T00:30:00',
      profile: { dayStartHour: 3 },
    });

    await user.press(getFace('Good'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ date: '2027-01-14' }]);
  });

  it('saves a note typed before the tap', async () => {
    const { user, queryRecords } = await renderMood();

    await user.type(screen.getByLabelText('Note'), ' Sunny ');
    await user.press(getFace('Great'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ mood: 'great', note: 'Sunny' }]);
  });

  it('adds a note typed after the tap to that entry', async () => {
    const { user, queryRecords } = await renderMood();
    await user.press(getFace('Great'));

    await user.type(screen.getByLabelText('Note'), 'Sunny');
    await user.press(getButton('Save note'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ mood: 'great', note: 'Sunny' }]);
  });

  it("does not copy one entry's note to the next", async () => {
    const { user, queryRecords } = await renderMood();
    await user.type(screen.getByLabelText('Note'), 'Sunny');
    await user.press(getFace('Great'));

    await user.press(getFace('Okay'));

    expect((await queryRecords('moodEntries')).map((entry) => entry.note)).toEqual([
      'Sunny',
      undefined,
    ]);
  });

  it('saves the note of an undone entry with the next mood', async () => {
    const { user, queryRecords } = await renderMood();
    await user.type(screen.getByLabelText('Note'), 'Sunny');
    await user.press(getFace('Sad'));
    await user.press(getButton('Undo'));

    await user.press(getFace('Great'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ mood: 'great', note: 'Sunny' }]);
  });

  it('clears a saved note from the field when another day is chosen', async () => {
    const { user } = await renderMood();
    await user.type(screen.getByLabelText('Note'), 'Sunny');
    await user.press(getFace('Great'));

    await user.press(getButton('Tue, Jan 12: nothing logged'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('keeps an unsaved note in the field when another day is chosen', async () => {
    const { user } = await renderMood();
    await user.type(screen.getByLabelText('Note'), 'Sunny');

    await user.press(getButton('Tue, Jan 12: nothing logged'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sunny');
  });

  it('logs for a past day chosen in the calendar', async () => {
    const { user, queryRecords } = await renderMood({ now: '2027-01-14T12:00:00' });

    await user.press(getButton('Tue, Jan 12: nothing logged'));
    await user.press(getFace('Sad'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ mood: 'sad', date: '2027-01-12' }]);
  });

  it('keeps a mood logged offline through a restart and a reconnect', async () => {
    const { user, device, restartApp, getSession } = await renderMood();
    await runAndFlush(() => device.setOnline(false));
    await user.press(getFace('Good'));

    await restartApp();
    expect(getButton(/^Delete Good/)).toBeOnTheScreen();
    await runAndFlush(() => device.setOnline(true));

    expect(getButton(/^Delete Good/)).toBeOnTheScreen();
    expect(getSession().queueState.getState().pendingMutationCount).toBe(0);
  });
});

describe('activities', () => {
  const friendsTag = buildSetWrite('moodTags', 'friends', { name: 'Friends' });

  it('tags the logged entry with a new activity', async () => {
    const { user } = await renderMood();
    await user.press(getFace('Good'));

    await user.press(getButton('New activity'));
    await user.type(screen.getByLabelText('Name'), 'Chess');
    await user.press(getButton('Save'));

    expect(getButton('Good, Chess, 14:40')).toBeOnTheScreen();
  });

  it('reuses an activity whose name differs only in case', async () => {
    const { user, queryRecords } = await renderMood({ records: [friendsTag] });
    await user.press(getFace('Good'));

    await user.press(getButton('New activity'));
    await user.type(screen.getByLabelText('Name'), 'friends ');
    await user.press(getButton('Save'));

    expect(await queryRecords('moodEntries')).toMatchObject([{ tagIds: ['friends'] }]);
  });

  it('shows the distribution by activity', async () => {
    const tagged = { tagIds: ['friends'] };
    const { user } = await renderMood({
      records: [
        friendsTag,
        buildEntry('2027-01-04', 'great', tagged),
        buildEntry('2027-01-05', 'sad', tagged),
      ],
    });

    await user.press(getButton('Year in moods'));

    expect(screen.getByLabelText('Friends: 1 of 2 entries good or great')).toBeOnTheScreen();
  });

  it('renames an activity', async () => {
    const { user, queryRecords } = await renderMood({ records: [friendsTag] });
    await user.press(getButton('Year in moods'));
    await user.press(getButton('Edit Friends'));

    await user.paste(screen.getByLabelText('Name'), 'Family');
    await user.press(getButton('Save'));

    expect(await queryRecords('moodTags')).toMatchObject([{ name: 'Family' }]);
  });
});

describe('history', () => {
  it("charts every entry of the week, including a day's second", async () => {
    await renderMood({
      records: [
        buildEntry('2027-01-12', 'good'),
        buildEntry('2027-01-12', 'sad'),
        buildEntry('2027-01-13', 'good'),
      ],
    });

    expect(
      screen.getByRole('img', { name: 'Entries per mood. Sad: 1 entry. Good: 2 entries' }),
    ).toBeOnTheScreen();
  });

  it('lists recent entries from before this week', async () => {
    await renderMood({ records: [buildEntry(addDays('2027-01-14', -40), 'bad')] });

    expect(getButton('Bad, 09:30')).toBeOnTheScreen();
  });

  it("shows each day's mood in the month calendar", async () => {
    const { user } = await renderMood({ records: [buildEntry('2027-01-02', 'angry')] });

    await user.press(screen.getByRole('tab', { name: 'Month' }));

    expect(getButton('Sat, Jan 2: Angry')).toBeOnTheScreen();
  });

  it('summarizes the year by month and by weekday', async () => {
    const { user } = await renderMood({ records: [buildEntry('2027-01-04', 'great')] });

    await user.press(getButton('Year in moods'));

    expect(screen.getByLabelText('January: 1 of 1 entry good or great')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday: 1 of 1 entry good or great')).toBeOnTheScreen();
  });

  it('finds only the notes that contain the search text', async () => {
    const { user } = await renderMood({
      records: [
        buildEntry('2026-05-01', 'good', { note: 'At the Café' }),
        buildEntry('2026-05-02', 'sad', { note: 'Rain' }),
      ],
    });
    await user.press(getButton('Search notes'));

    await user.type(screen.getByLabelText('Search notes'), 'cafe');
    await advanceTime(250);

    expect(screen.getByText('At the Café')).toBeOnTheScreen();
    expect(screen.queryByText('Rain')).toBeNull();
  });

  it('runs one search query for a typed word', async () => {
    const { user, getSession } = await renderMood();
    await user.press(getButton('Search notes'));
    const subscribe = jest.spyOn(getSession().dataStore, 'subscribe');

    await user.type(screen.getByLabelText('Search notes'), 'cafe');
    await advanceTime(250);

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it("changes an entry's mood", async () => {
    const { user } = await renderMood({ records: [buildEntry('2027-01-13', 'sad')] });
    await user.press(getButton('Sad, 09:30'));

    await user.press(getFace('Okay'));
    await user.press(getButton('Save'));

    expect(getButton('Okay, 09:30')).toBeOnTheScreen();
  });
});
