import { File, Paths } from 'expo-file-system';
import { AppRegistry, NativeModules } from 'react-native';

import {
  buildLondonSnapshot,
  DAYS_AND_NIGHTS,
  WIDGET_PUBLISH_TIME,
  WIDGET_STATES,
} from '../../testing/widgetStates';
import { publishWidgetSnapshot } from './publishWidgetSnapshot.android';
import { registerWidgetTask } from './registerWidgetTask.android';

const SMALL_WIDGET = { widgetName: 'TodayWidget', widgetId: 1, width: 160, height: 180 };
const MEDIUM_WIDGET = { widgetName: 'TodayWidget', widgetId: 2, width: 340, height: 180 };

// Only the library's native module is a stand-in. Its JavaScript builds the widget tree.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return reactNative;
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const snapshotFile = new File(Paths.document, 'widget-snapshot.json');

/** Runs the headless task as Android does at `now`, and returns the trees that it draws. */
async function runWidgetTask({ now = WIDGET_PUBLISH_TIME, widgetInfo = SMALL_WIDGET } = {}) {
  jest.setSystemTime(Date.parse(now));
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return drawWidgetById.mock.lastCall[0];
}

function listTextProps({ type, props, children }) {
  return type === 'TextWidget' ? [props] : children.flatMap(listTextProps);
}

function listTexts(tree) {
  return listTextProps(tree).map(({ text }) => text);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(WIDGET_PUBLISH_TIME) });
  drawWidgetById.mockClear();
  getWidgetInfo.mockResolvedValue([]);
  if (snapshotFile.exists) snapshotFile.delete();
});

describe.each(WIDGET_STATES)('the headless task at $name', ({ data, now, expectedTexts }) => {
  beforeEach(() => publishWidgetSnapshot(buildLondonSnapshot(data)));

  test('draws the small widget', async () => {
    const { light } = await runWidgetTask({ now });

    expect(listTexts(light)).toEqual(expectedTexts);
  });

  test('draws the same text in the medium widget', async () => {
    const { dark } = await runWidgetTask({ now, widgetInfo: MEDIUM_WIDGET });

    const text = listTexts(dark).join();
    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });
});

describe('with a published snapshot', () => {
  beforeEach(() => publishWidgetSnapshot(buildLondonSnapshot(DAYS_AND_NIGHTS)));

  test('draws the week in the medium widget', async () => {
    const { light } = await runWidgetTask({ widgetInfo: MEDIUM_WIDGET });

    expect(listTexts(light).slice(-7).join(' ')).toBe('Thu Fri Sat Sun Mon Tue Wed');
  });

  test('draws both colour schemes', async () => {
    const { light, dark } = await runWidgetTask();

    expect([light, dark].map(({ props }) => props.backgroundColor)).toEqual(['#383B94', '#33368A']);
  });

  test('shrinks the text in a cell smaller than the layout', async () => {
    const { light } = await runWidgetTask({ widgetInfo: { ...SMALL_WIDGET, height: 118.5 } });

    expect(listTextProps(light).find(({ text }) => text === 'Night').fontSize).toBe(26 * 0.75);
  });

  test('opens the app on today when tapped', async () => {
    const { light } = await runWidgetTask();

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'shiftplanner://today' },
    });
  });

  test('reads as one sentence to TalkBack', async () => {
    const { light } = await runWidgetTask();

    expect(light.props.accessibilityLabel).toBe('Me, Thu 12, Night, 19:00 to 07:00, Set off 18:30');
  });
});

test('redraws every widget on the home screen when publishing', async () => {
  getWidgetInfo.mockResolvedValue([SMALL_WIDGET, MEDIUM_WIDGET]);

  await publishWidgetSnapshot(buildLondonSnapshot(DAYS_AND_NIGHTS));

  await jest.runAllTimersAsync();
  expect(drawWidgetById.mock.calls.map(([, , widgetId]) => widgetId)).toEqual([1, 2]);
});

test('asks to open the app before the first publish', async () => {
  const { light } = await runWidgetTask();

  expect(listTexts(light)).toEqual(['Open the app to update']);
});

test.each([
  ['is truncated', '{"version":1,"entr'],
  ['has another version', '{"version":2}'],
])('asks to open the app when the snapshot file %s', async (_description, content) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  snapshotFile.create();
  snapshotFile.write(content);

  const { light } = await runWidgetTask();

  expect(listTexts(light)).toEqual(['Open the app to update']);
  warn.mockRestore();
});
