import { screen, within } from '@testing-library/react-native';
import { getButton, getCheckbox } from '../../../test/interactions';
import { advanceTime, renderOffline } from '../../../test/render-app';
import { buildAssignment, buildSubject } from '../../../test/student-fixtures';

function getTab(name) {
  return screen.getByRole('tab', { name });
}

function getRing() {
  return screen.getByRole('progressbar', { name: 'Completion rate' });
}

it('shows a dash as the completion rate without assignments', async () => {
  await renderOffline('Assignments');

  expect(getRing()).toHaveTextContent(/—/);
});

it('raises the completion rate in one tap', async () => {
  const { user } = await renderOffline('Assignments', [
    buildAssignment({ title: 'Essay' }),
    buildAssignment({ title: 'Quiz' }),
  ]);

  await user.press(getCheckbox('Essay'));

  expect(getRing()).toHaveTextContent(/50%/);
});

it('stores the local date of completion', async () => {
  const { user, queryRecords } = await renderOffline('Assignments', [buildAssignment()], {
    now: '2027-01-14T00:30:00+01:00',
  });

  await user.press(getCheckbox('Essay'));

  expect(await queryRecords('assignments')).toMatchObject([
    { doneAt: expect.stringMatching(/^2027-01-13T23:30/), doneDate: '2027-01-14' },
  ]);
});

it('reopens a done assignment in one tap', async () => {
  const { user } = await renderOffline('Assignments', [
    buildAssignment({ dueDate: '2027-01-15', doneDate: '2027-01-13' }),
  ]);
  await user.press(getTab('Done 1'));

  await user.press(getCheckbox('Essay'));

  expect(getTab('Pending 1')).toBeOnTheScreen();
});

it('moves an assignment due today to Overdue at midnight', async () => {
  await renderOffline('Assignments', [buildAssignment({ dueDate: '2027-01-14' })], {
    now: '2027-01-14T23:58:00',
  });
  expect(getTab('Pending 1')).toBeOnTheScreen();

  await advanceTime(3 * 60_000);

  expect(getTab('Overdue 1')).toBeOnTheScreen();
});

it('shows the overdue count as a badge on its tab', async () => {
  await renderOffline('Assignments', [buildAssignment({ dueDate: '2027-01-13' })]);

  expect(within(getTab('Overdue 1')).getByText('1')).toBeOnTheScreen();
});

it('saves a trimmed title and the selected subject', async () => {
  const { user, queryRecords } = await renderOffline('Assignments', [buildSubject()]);
  await user.press(getButton('New assignment'));

  await user.paste(screen.getByLabelText('Title'), ' Essay ');
  await user.press(screen.getByRole('radio', { name: 'Physics' }));
  await user.press(getButton('Save'));

  expect(await queryRecords('assignments')).toMatchObject([
    { title: 'Essay', subjectId: 'physics' },
  ]);
});

it('clears the subject', async () => {
  const { user } = await renderOffline('Assignments', [
    buildSubject(),
    buildAssignment({ subjectId: 'physics' }),
  ]);
  await user.press(getButton('Edit Essay, due Tomorrow, Physics'));

  await user.press(screen.getByRole('radio', { name: 'No subject' }));
  await user.press(getButton('Save'));

  expect(screen.getByLabelText('Edit Essay, due Tomorrow')).toBeOnTheScreen();
});

it('restores a deleted assignment on Undo', async () => {
  const { user } = await renderOffline('Assignments', [buildAssignment()]);
  await user.press(getButton(/^Edit Essay/));
  await user.press(getButton('Delete'));
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();

  await user.press(getButton('Undo'));

  expect(getCheckbox('Essay')).toBeOnTheScreen();
});

it.each([
  { unit: 'Day', expected: '0 of 1 done' },
  { unit: 'Week', expected: '1 of 2 done' },
  { unit: 'Month', expected: '1 of 3 done' },
])('shows $expected in the history by $unit', async ({ unit, expected }) => {
  const { user } = await renderOffline('Assignments', [
    buildAssignment({ title: 'Essay', dueDate: '2027-01-14' }),
    buildAssignment({ title: 'Quiz', dueDate: '2027-01-11', doneDate: '2027-01-11' }),
    buildAssignment({ title: 'Report', dueDate: '2027-01-28' }),
  ]);
  await user.press(getButton('Stats and history'));

  await user.press(getTab(unit));

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('shows the due count, overdue count and completion rate on the Home tile', async () => {
  await renderOffline('Home', [
    buildAssignment({ title: 'Essay', dueDate: '2027-01-14' }),
    buildAssignment({ title: 'Quiz', dueDate: '2027-01-13' }),
    buildAssignment({ title: 'Report', dueDate: '2027-01-14', doneDate: '2027-01-13' }),
  ]);

  expect(getButton('Assignments: 1 due today, 1 overdue · 33% done')).toBeOnTheScreen();
});
