import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from '../../../test/interactions';
import { advanceTime, renderApp, runAndFlush } from '../../../test/render-app';

const STATEMENT = [
  'Date,Payee,Amount',
  '2026-03-02,Coffee,-3.80',
  '2026-03-03,Coffee,-4.20',
  '2026-03-04,To savings,-100.00',
  '2026-03-05,Salary,900.00',
].join('\n');
const FRAME_MS = 20;

/** A task starts one frame after its dialog is shown. */
async function pressAndRunTask(user, element) {
  await user.press(element);
  await advanceTime(FRAME_MS);
}

async function openPreview({ user }) {
  await user.press(getButton(/^Import, From Loop/));
  await pressAndRunTask(user, getButton('Choose a file'));
}

async function renderPreview(text = STATEMENT) {
  const app = await renderApp({ initialRoute: 'Settings' });
  app.device.files.setPickedFile('march.csv', text);
  await openPreview(app);
  return app;
}

async function renderAfterImport() {
  const app = await renderPreview();
  await pressAndRunTask(app.user, getButton('Import'));
  return app;
}

it('shows progress while it parses a long file', async () => {
  const { user, device } = await renderApp({ initialRoute: 'Settings' });
  device.files.setPickedFile('long.csv', `Date,Amount${'\n2026-03-02,-3.80'.repeat(2000)}`);
  await user.press(getButton(/^Import, From Loop/));
  // Only the frame that starts the task arrives, so parsing stops after its first batch.
  const requestFrameSpy = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementationOnce((callback) => callback())
    .mockReturnValue(0);

  fireEvent.press(getButton('Choose a file'));
  await runAndFlush();
  requestFrameSpy.mockRestore();

  expect(screen.getByText('50% done. Keep the app open.')).toBeOnTheScreen();
});

describe('the preview', () => {
  it('shows the count, the total and the date range', async () => {
    await renderPreview();

    expect(screen.getByLabelText('3 expenses')).toBeOnTheScreen();
    expect(screen.getByLabelText('$108.00 spent')).toBeOnTheScreen();
    expect(screen.getByText('Mar 2, 2026 – Mar 4, 2026')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    const { queryRecords } = await renderPreview();

    expect(await queryRecords('expenses')).toEqual([]);
  });

  it('lists a skipped row under its reason', async () => {
    const { user } = await renderPreview();

    await user.press(getButton('Skipped, 1 row'));

    expect(screen.getByText('Money received, not an expense')).toBeOnTheScreen();
    expect(screen.getByLabelText('Row 5, 2026-03-05, Salary, 900.00')).toBeOnTheScreen();
  });

  it('follows a changed answer', async () => {
    const { user } = await renderPreview('Date,Amount\n01/02/2026,-3.80');
    await user.press(getButton('How are dates like 01/02/2026 written?, Month first'));

    await pressAndRunTask(user, screen.getByRole('radio', { name: 'Day first' }));

    expect(screen.getByText('Feb 1, 2026')).toBeOnTheScreen();
  });

  it('rejects a file over 20 MB without reading it', async () => {
    const app = await renderApp({ initialRoute: 'Settings' });
    const readBytes = jest.fn();
    app.device.files.pickedFile = { name: 'large.csv', byteCount: 21 * 1024 * 1024, readBytes };

    await openPreview(app);

    expect(screen.getByText(/This file is over 20 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('importing', () => {
  it('omits an unticked row', async () => {
    const { user, queryRecords } = await renderPreview();
    await user.press(screen.getByRole('tab', { name: 'Rows' }));
    await user.press(screen.getByRole('checkbox', { name: 'Import To savings, Mar 4, 2026' }));

    await pressAndRunTask(user, getButton('Import'));

    expect(await queryRecords('expenses')).toMatchObject([{ note: 'Coffee' }, { note: 'Coffee' }]);
  });

  it('applies a category to each expense of a payee', async () => {
    const { user, queryRecords } = await renderPreview();
    await user.press(screen.getByRole('tab', { name: 'Payees' }));
    await user.press(getButton('Coffee, 2 expenses, Other'));
    await user.press(screen.getByRole('radio', { name: 'Food' }));

    await pressAndRunTask(user, getButton('Import'));

    expect(await queryRecords('expenses')).toMatchObject([
      { category: 'food' },
      { category: 'food' },
      { category: 'other' },
    ]);
  });

  it('keeps the preview when the write fails', async () => {
    const { user, getSession } = await renderPreview();
    jest
      .spyOn(getSession().dataStore, 'writeImport')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressAndRunTask(user, getButton('Import'));

    await user.press(getButton('OK'));

    expect(getButton('Import')).toBeEnabled();
  });

  it('has nothing to import from the same file again', async () => {
    const app = await renderAfterImport();

    await openPreview(app);

    expect(getButton('Nothing new to import')).toBeDisabled();
  });

  it('restores a deleted expense on request', async () => {
    const app = await renderAfterImport();
    const [{ id }] = await app.queryRecords('expenses');
    await runAndFlush(() => app.getSession().dataStore.remove('expenses', id));
    await openPreview(app);
    await runAndFlush(() =>
      fireEvent(screen.getByLabelText('Bring back deleted items'), 'valueChange', true),
    );

    await pressAndRunTask(app.user, getButton('Import'));

    expect(await app.queryRecords('expenses')).toHaveLength(3);
  });

  it('can be undone after a restart', async () => {
    const { user, restartApp, queryRecords } = await renderAfterImport();
    await restartApp();
    await user.press(getButton('Undo last import, march.csv · Today'));

    await pressAndRunTask(user, getButton('Undo import'));

    expect(await queryRecords('expenses')).toEqual([]);
  });
});

describe('exporting', () => {
  it('shares a backup', async () => {
    const { user, device } = await renderApp({ initialRoute: 'Settings' });

    await pressAndRunTask(user, getButton(/^Export a backup/));

    expect(device.files.sharedFiles).toMatchObject([
      { name: 'all-one-backup-2027-01-14.json', mimeType: 'application/json' },
    ]);
  });

  it('shares the CSV of the chosen tracker', async () => {
    const { user, device } = await renderAfterImport();
    await user.press(getButton(/^Export a spreadsheet/));

    await pressAndRunTask(user, getButton('Expenses'));

    expect(Buffer.from(device.files.sharedFiles[0].bytes).toString()).toContain(
      '2026-03-02,3.8,USD,other,Coffee',
    );
  });
});
