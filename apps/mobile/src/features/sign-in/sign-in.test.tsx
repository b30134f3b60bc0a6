import { fireEvent, screen } from '@testing-library/react-native';
import { buildHttpError, FAKE_SIGN_IN_CODE } from '../../../../../dev/fakes/fake-api-client';
import { getButton } from '../../../test/interactions';
import { advanceTime, renderApp, runAndFlush, TEST_EMAIL } from '../../../test/render-app';

async function renderEmailStep() {
  const app = await renderApp({ isSignedIn: false });
  await app.user.press(getButton('Continue with Google'));
  return app;
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email address'), email);
  await user.press(getButton('Email me a code'));
}

function autofillCode(code) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText('Code'), code));
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  await submitEmail(app.user, TEST_EMAIL);
  return app;
}

describe('the email step', () => {
  it('sends the address trimmed and in lower case', async () => {
    const { user, device } = await renderEmailStep();

    await submitEmail(user, ' User@Example.com ');

    expect(device.apiClient.requests).toMatchObject([
      { path: '/v1/auth/codes', body: { email: 'user@example.com' } },
    ]);
  });

  it('shows an error for an incomplete address', async () => {
    const { user } = await renderEmailStep();

    await user.type(screen.getByLabelText('Email address'), 'user@example');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com');
  });

  it('cancels without a message', async () => {
    const { user, device } = await renderEmailStep();

    await user.press(getButton('Back'));

    expect(getButton('Continue with Google')).toBeOnTheScreen();
    expect(device.toasts.shownToasts).toEqual([]);
  });

  it('offers Retry after a network failure', async () => {
    const { user, device } = await renderEmailStep();
    device.setOnline(false);
    await submitEmail(user, TEST_EMAIL);
    device.setOnline(true);

    await user.press(getButton('Retry'));

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it.each([
    { response: buildHttpError(503, 'mail_unavailable'), expected: /We couldn’t send the email/ },
    { response: buildHttpError(429, 'rate_limited', 600), expected: /Try again in 10 minutes/ },
  ])('explains $response.code', async ({ response, expected }) => {
    const { user, device } = await renderEmailStep();
    device.apiClient.forcedResponse = response;

    await submitEmail(user, TEST_EMAIL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it.each(['123456', ' 123 456 '])('signs in as soon as "%s" is filled in', async (code) => {
    await renderCodeStep();

    await autofillCode(code);

    expect(getButton('Settings')).toBeOnTheScreen();
  });

  it('shows an error for a wrong code', async () => {
    const { user } = await renderCodeStep();

    await user.type(screen.getByLabelText('Code'), '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong/);
  });

  it('sends a new code on request', async () => {
    const { user, device } = await renderCodeStep();

    await user.press(getButton('Send a new code'));

    expect(device.apiClient.requests).toMatchObject([
      { path: '/v1/auth/codes' },
      { path: '/v1/auth/codes' },
    ]);
  });

  it('reopens after the app is killed', async () => {
    const { restartApp } = await renderCodeStep();

    await restartApp();

    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  it('does not reopen once the code has expired', async () => {
    const { restartApp } = await renderCodeStep();
    await advanceTime(11 * 60_000);

    await restartApp();

    expect(getButton('Continue with Google')).toBeOnTheScreen();
  });
});

describe('signing in again', () => {
  async function logWaterAndSignIn(user, email) {
    await user.press(getButton('Add 250 ml of water'));
    await user.press(getButton('Sign in again'));
    await submitEmail(user, email);
    await autofillCode(FAKE_SIGN_IN_CODE);
  }

  it('sends the queue that waited behind an expired token', async () => {
    const { user, device, getSession } = await renderApp();
    device.apiClient.expireTokens();

    await logWaterAndSignIn(user, TEST_EMAIL);

    expect(getButton(/^Water: 250 ml/)).toBeOnTheScreen();
    expect(getSession().queueState.getState().pendingMutationCount).toBe(0);
  });

  it('uploads the records and profile to a new account with the same address', async () => {
    const { user, device, getSession } = await renderApp({ profile: { waterGoalMl: 3000 } });
    device.apiClient.deleteAccount(TEST_EMAIL);
    await logWaterAndSignIn(user, TEST_EMAIL);

    await user.press(getButton('Upload them to this account'));
    await runAndFlush(() => getSession().syncNow());

    expect(getButton('Water: 250 ml, of 3,000 ml')).toBeOnTheScreen();
    expect(getSession().queueState.getState()).toMatchObject({
      pendingMutationCount: 0,
      lastRejectionCode: null,
    });
  });

  it("keeps the first account's records when a switch is cancelled", async () => {
    const { user, device } = await renderApp();
    device.apiClient.expireTokens();
    await logWaterAndSignIn(user, 'other@example.com');

    await user.press(getButton('Cancel'));

    expect(getButton(/^Water: 250 ml/)).toBeOnTheScreen();
  });

  it("shows none of the first account's records after a switch", async () => {
    const { user, device } = await renderApp();
    device.apiClient.expireTokens();
    await logWaterAndSignIn(user, 'other@example.com');

    await user.press(getButton('Delete them from this phone'));

    expect(getButton(/^Water: 0 ml/)).toBeOnTheScreen();
    expect(device.databaseFiles.connectionByFileName.size).toBe(1);
  });
});
