import { screen } from '@testing-library/react-native';
import { getButton } from '../interactions';
import { renderApp } from '../render-app';

async function createSubject(user, name) {
  await user.press(getButton('New subject'));
  await user.paste(screen.getByLabelText('Subject name'), name);
  await user.press(getButton('Save'));
}

async function pressRepeatedly(user, buttonName, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await user.press(getButton(buttonName));
}

it('check 5: 9 present of 10 at 75% can skip 2 classes', async () => {
  const { user } = await renderApp({ initialRoute: 'Attendance' });
  await createSubject(user, 'Physics');

  await pressRepeatedly(user, /^Present/, 9);
  await pressRepeatedly(user, /^Absent/, 1);

  expect(getButton('Physics, 90%, 9 of 10 attended · 75% required')).toBeOnTheScreen();
  expect(screen.getByText('You can skip 2 classes')).toBeOnTheScreen();
});

it('check 6: 6 present of 10 at 75% needs 6 classes', async () => {
  const { user } = await renderApp({ initialRoute: 'Attendance' });
  await createSubject(user, 'Physics');

  await pressRepeatedly(user, /^Present/, 6);
  await pressRepeatedly(user, /^Absent/, 4);

  expect(getButton('Physics, 60%, 6 of 10 attended · 75% required')).toBeOnTheScreen();
  expect(screen.getByText('Attend the next 6 classes to reach 75%')).toBeOnTheScreen();
});
