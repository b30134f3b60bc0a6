// Not beside platform/home-widget.tsx, because the tests there also run on iOS, which has no widget.
import { AppRegistry, NativeModules } from 'react-native';
import { buildHabit } from './habit-records';
import { renderApp, runAndFlush } from './render-app';

const WIDGET_INFO = { widgetName: 'Today', widgetId: 1 };
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { getWidgetInfo: async () => [WIDGET_INFO], drawWidgetById };

function listProps({ props, children = [] }) {
  return [props, ...children.flatMap(listProps)];
}

function findDrawnView(accessibilityLabel) {
  return listProps(drawWidgetById.mock.lastCall[0].light).find(
    (props) => props.accessibilityLabel === accessibilityLabel,
  );
}

/** Runs the real library over a mock of its native module. */
async function addWidget(options) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const homeWidget = jest.requireActual('../src/platform/home-widget').createHomeWidget();
  await renderApp({ ...options, overrides: { homeWidget } });
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  await runAndFlush(() => runTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' }));
  return {
    pressView(accessibilityLabel) {
      const { clickAction, clickActionData } = findDrawnView(accessibilityLabel);
      return runAndFlush(() =>
        runTask({
          ...WIDGET_INFO,
          widgetAction: 'WIDGET_CLICK',
          clickAction,
          clickActionData: JSON.stringify(clickActionData),
        }),
      );
    },
  };
}

it.each([
  ['+250 ml of water', 'Water: 250 ml of 2,000 ml · Thu, Jan 14'],
  ['Read, not done', 'Read, done'],
])('redraws after a tap on "%s"', async (label, expectedLabel) => {
  const { pressView } = await addWidget({ records: buildHabit('Read') });

  await pressView(label);

  expect(findDrawnView(expectedLabel)).toBeDefined();
});

it('opens the app while no user is signed in', async () => {
  await addWidget({ isSignedIn: false });

  expect(findDrawnView('Sign in to see today’s water and habits.').clickAction).toBe('OPEN_APP');
});
