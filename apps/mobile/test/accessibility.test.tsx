import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../dev/fakes/fake-device';
import { generateHistory } from '../../../dev/sample-data/generate-history';
import { SCREEN_CATALOG } from '../../../dev/screen-catalog';
import { getButton } from './interactions';
import { DEFAULT_NOW, renderApp, TEST_EMAIL } from './render-app';

// Shared by the tests, which write nothing, so that the history is synced once.
const device = new FakeDevice();

beforeAll(() => {
  device.apiClient.applyRemoteWrites(
    TEST_EMAIL,
    generateHistory({ now: new Date(DEFAULT_NOW), yearCount: 0.5, seed: 1 }),
  );
  device.files.setPickedFile('bank.csv', 'Date,Description,Amount\n01/02/2026,Coffee,-3.80');
});

/** Pressable sets onClick on its host view; text inputs, switches and sliders have a change handler. */
function isControl({ type, props }) {
  return (
    typeof type === 'string' &&
    Boolean(props.onClick || props.onPress || props.onChange || props.onChangeText)
  );
}

function describeControl({ type, props }) {
  return {
    type,
    role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

function expectLabelledControls() {
  const controls = screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(describeControl);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

async function pressControls(user, labels) {
  for (const label of labels) await user.press(screen.getAllByLabelText(label)[0]);
}

it.each(Object.entries(SCREEN_CATALOG))(
  'has a role and a label on every control of %s',
  async (_name, { labels }) => {
    const { user } = await renderApp({ device });

    await pressControls(user, labels);

    expectLabelledControls();
  },
);

it('has a role and a label on every control of the three sign-in steps', async () => {
  const { user } = await renderApp({ isSignedIn: false });
  expectLabelledControls();

  await user.press(getButton('Continue with Google'));
  expectLabelledControls();

  await user.paste(screen.getByLabelText('Email address'), TEST_EMAIL);
  await user.press(getButton('Email me a code'));
  expectLabelledControls();
});
