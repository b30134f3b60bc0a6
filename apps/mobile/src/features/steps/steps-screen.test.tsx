import { buildStepDayId } from '@all-one/domain/steps';
import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { FakePedometer } from '../../../../../dev/fakes/fake-pedometer';
import { getButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

function buildStepDay(date, stepCount) {
  const stepDay = { date, stepCount, deviceId: 'other-phone', source: 'sensor' };
  return buildSetWrite('stepDays', buildStepDayId(stepDay), stepDay);
}

function renderSteps(options = {}) {
  return renderApp({ initialRoute: 'Steps', now: '2027-01-14T14:40:00', ...options });
}

it("shows today's steps and the goal on the Home tile", async () => {
  await renderSteps({ initialRoute: 'Home', records: [buildStepDay('2027-01-14', 6420)] });

  expect(getButton('Steps: 6,420, of 8,000 steps')).toBeOnTheScreen();
});

it.each([
  { profile: {}, expected: '7 km' },
  { profile: { heightCm: 200 }, expected: '8.3 km' },
  { profile: { units: 'imperial', heightCm: 200 }, expected: '5.2 mi' },
  { profile: { weightKg: 105 }, expected: '600 kcal' },
])('shows $expected for 10,000 steps with the profile $profile', async ({ profile, expected }) => {
  await renderSteps({ profile, records: [buildStepDay('2027-01-14', 10_000)] });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it.each([
  { tab: 'Week', label: 'Last 7 days', expected: '1 total steps' },
  { tab: 'Month', label: 'Last 30 days', expected: '111 total steps' },
])('charts the $label under $tab', async ({ tab, label, expected }) => {
  const records = [
    buildStepDay('2027-01-08', 1),
    buildStepDay('2027-01-07', 10),
    buildStepDay('2026-12-16', 100),
    buildStepDay('2026-12-15', 1000),
  ];
  const { user } = await renderSteps({ records });

  await user.press(screen.getByRole('tab', { name: tab }));

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('goes back 7 days at a time', async () => {
  const { user } = await renderSteps();

  await user.press(getButton('Previous week'));

  expect(screen.getByText('Jan 1 – Jan 7')).toBeOnTheScreen();
});

it('starts the day at midnight when dayStartHour is 4', async () => {
  const records = [buildStepDay('2027-01-13', 5000), buildStepDay('2027-01-14', 120)];

  await renderSteps({ now: '2027-01-14T00:30:00', profile: { dayStartHour: 4 }, records });

  expect(screen.getByText('120 of 8,000')).toBeOnTheScreen();
  expect(screen.queryByText('Tomorrow')).not.toBeOnTheScreen();
});

it.each([
  { now: '2027-01-14T14:40:00', dayStartHour: 0 },
  { now: '2027-01-14T00:30:00', dayStartHour: 4 },
])('keeps past days at goal when the goal is raised at $now', async ({ now, dayStartHour }) => {
  const records = [buildStepDay('2027-01-12', 8000), buildStepDay('2027-01-13', 9000)];
  const { user } = await renderSteps({ now, profile: { dayStartHour }, records });

  await user.press(getButton('Change step goal'));
  await user.paste(screen.getByLabelText('Daily step goal'), '12000');
  await user.press(getButton('Save'));

  expect(screen.getByText('0 of 12,000')).toBeOnTheScreen();
  expect(screen.getByText('Today · 2-day streak')).toBeOnTheScreen();
});

it('explains a failed history query without Health Connect on a phone that lacks it', async () => {
  const pedometer = new FakePedometer();
  pedometer.permission = 'granted';
  pedometer.queryStepCount = () => Promise.reject(new Error('the query failed'));

  await renderSteps({ overrides: { pedometer, healthConnect: null } });

  expect(screen.getByText(/^Your earlier steps couldn’t be read/)).toBeOnTheScreen();
});
