import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../../dev/fakes/fake-device';
import { getButton } from '../../../test/interactions';
import { renderApp, runAndFlush } from '../../../test/render-app';

function renderSettings(options = {}) {
  return renderApp({ initialRoute: 'Settings', ...options });
}

async function renderWithUnsentChange() {
  const app = await renderSettings();
  await runAndFlush(() => app.device.setOnline(false));
  await app.user.press(getButton('Units, Metric'));
  await app.user.press(screen.getByRole('radio', { name: 'Imperial' }));
  return app;
}

describe('the profile', () => {
  it('reads 90 lb back as 90 lb', async () => {
    const { user } = await renderSettings({ profile: { units: 'imperial' } });
    await user.press(getButton('Weight, Not set'));

    await user.type(screen.getByLabelText('Weight'), '90');
    await user.press(getButton('Save'));

    expect(getButton('Weight, 90 lb')).toBeOnTheScreen();
  });

  it('stores the weight 62,5 as 62.5 kg', async () => {
    const { user, queryRecords } = await renderSettings({ locale: { languageTag: 'nl-BE' } });
    await user.press(getButton('Weight, Not set'));

    await user.type(screen.getByLabelText('Weight'), '62,5');
    await user.press(getButton('Save'));

    expect(await queryRecords('profile')).toMatchObject([{ weightKg: 62.5 }]);
  });

  it('clears the height when the field is saved empty', async () => {
    const { user } = await renderSettings({ profile: { heightCm: 180 } });
    await user.press(getButton('Height, 180 cm'));

    await user.clear(screen.getByLabelText('Height'));
    await user.press(getButton('Save'));

    expect(getButton('Height, Not set')).toBeOnTheScreen();
  });

  it("starts from the device's currency and week start", async () => {
    await renderSettings({ locale: { currency: 'INR', weekStart: 0 } });

    expect(getButton(/^Currency.*INR/)).toBeOnTheScreen();
    expect(getButton('Week starts on, Sunday')).toBeOnTheScreen();
  });

  it('stores a currency found by name', async () => {
    const { user, queryRecords } = await renderSettings();
    await user.press(getButton(/^Currency/));

    await user.paste(screen.getByLabelText('Search currencies'), 'yen');
    await user.press(screen.getByRole('radio', { name: 'Yen, JPY' }));

    expect(await queryRecords('profile')).toMatchObject([{ currency: 'JPY' }]);
  });

  it('stores the start of the day', async () => {
    const { user, queryRecords } = await renderSettings();

    await user.press(getButton(/^Day starts at/));
    await user.press(screen.getByRole('radio', { name: '04:00' }));

    expect(await queryRecords('profile')).toMatchObject([{ dayStartHour: 4 }]);
  });

  it('is not editable before the first pull', async () => {
    const device = new FakeDevice();
    device.setOnline(false);

    await renderSettings({ device });

    expect(getButton('Units, Metric')).toBeDisabled();
  });
});

describe('sync', () => {
  it('shows the last sync and the number of unsent changes', async () => {
    await renderWithUnsentChange();

    expect(screen.getByLabelText('Last sync, Today, 14:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unsent changes, 1')).toBeOnTheScreen();
  });

  it('sends the unsent changes on Sync now', async () => {
    const { user, device } = await renderWithUnsentChange();
    device.apiClient.forcedResponse = null;

    await user.press(getButton('Sync now'));

    expect(screen.getByLabelText('Unsent changes, 0')).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('deletes the local database and the token on sign-out', async () => {
    const { user, device } = await renderSettings();

    await user.press(getButton(/^Sign out/));
    await user.press(getButton('Sign out'));

    expect(device.databaseFiles.connectionByFileName.size).toBe(0);
    expect(device.secureStorage.items.has('credentials')).toBe(false);
  });

  it('warns before a sign-out that would lose a change', async () => {
    const { user } = await renderWithUnsentChange();

    await user.press(getButton(/^Sign out/));

    expect(screen.getByText('1 change not synced')).toBeOnTheScreen();
  });

  it('deletes the account on the server, then signs out', async () => {
    const { user, device, getSession } = await renderSettings();
    const { uid } = getSession();

    await user.press(getButton('Delete account'));
    await user.press(getButton('Delete everything'));

    expect(device.apiClient.requests).toContainEqual(
      expect.objectContaining({ method: 'DELETE', path: `/v1/users/${uid}` }),
    );
    expect(getButton('Continue with Google')).toBeOnTheScreen();
  });

  it('stays signed in when deletion is attempted offline', async () => {
    const { user } = await renderWithUnsentChange();

    await user.press(getButton('Delete account'));
    await user.press(getButton('Delete everything'));

    expect(screen.getByText('Connect to the internet to delete your account.')).toBeOnTheScreen();
  });
});
