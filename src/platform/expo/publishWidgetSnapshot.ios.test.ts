import { loadIosWidgetRuntime } from '../../testing/loadIosWidgetRuntime';
import {
  buildLondonSnapshot,
  DAYS_AND_NIGHTS,
  WIDGET_PUBLISH_TIME,
  WIDGET_STATES,
} from '../../testing/widgetStates';
import { publishWidgetSnapshot } from './publishWidgetSnapshot.ios';

/** What the native module writes to the App Group. */
const mockAppGroup = {};

jest.mock('expo-widgets', () => ({
  createWidget: (_name, layoutSource) => ({
    updateTimeline: (timeline) => Object.assign(mockAppGroup, { layoutSource, timeline }),
  }),
}));

const IOS_17_ENVIRONMENT = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  showsContainerBackground: true,
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const evaluateLayout = loadIosWidgetRuntime();

/** Publishes `data`, then draws the timeline entry that WidgetKit would show at `now`. */
async function renderWidget({ data = DAYS_AND_NIGHTS, now = WIDGET_PUBLISH_TIME, ...environment }) {
  await publishWidgetSnapshot(buildLondonSnapshot(data));
  const { props } = mockAppGroup.timeline.findLast(({ date }) => date <= new Date(now));
  const root = evaluateLayout(mockAppGroup.layoutSource, props, {
    ...IOS_17_ENVIRONMENT,
    ...environment,
  });
  return listNodes(root);
}

function listNodes(node) {
  return node ? [node, ...[node.props.children ?? []].flat().flatMap(listNodes)] : [];
}

function listTexts(nodes) {
  return nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text);
}

function listModifiers(nodes, modifierType) {
  return nodes
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === modifierType);
}

function listColors(nodes, modifierType) {
  return listModifiers(nodes, modifierType).map(({ style }) => style.color);
}

describe.each(WIDGET_STATES)('$name', ({ data, now, expectedTexts }) => {
  test('draws the small widget', async () => {
    expect(listTexts(await renderWidget({ data, now }))).toEqual(expectedTexts);
  });

  test('draws the same text in the medium widget', async () => {
    const text = listTexts(await renderWidget({ data, now, widgetFamily: 'systemMedium' })).join();

    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });
});

test('draws an icon for the headline and for each day of the week in the medium widget', async () => {
  const nodes = await renderWidget({ widgetFamily: 'systemMedium' });

  const images = nodes.filter(({ type }) => type === 'ImageView');
  expect(images.map(({ props }) => props.systemName).join(' ')).toBe(
    'moon moon moon minus minus minus minus sun.max',
  );
});

test.each([
  ['light', '#383B94'],
  ['dark', '#33368A'],
])("fills the small widget with the shift's %s tint", async (colorScheme, expectedColor) => {
  const nodes = await renderWidget({ colorScheme });

  expect(listColors(nodes, 'containerBackground')).toEqual([expectedColor]);
});

test('draws its own background on iOS 16', async () => {
  const nodes = await renderWidget({ widgetContentMargins: undefined });

  expect(listColors(nodes, 'background')).toEqual(['#383B94']);
});

test('uses only translucent tiles on a tinted home screen', async () => {
  const nodes = await renderWidget({
    widgetFamily: 'systemMedium',
    widgetRenderingMode: 'accented',
  });

  expect(new Set(listColors(nodes, 'background'))).toEqual(new Set(['#FFFFFF47', '#FFFFFF14']));
});

test('uses light text when StandBy removes the background', async () => {
  const nodes = await renderWidget({ now: '2026-03-15T12:00Z', showsContainerBackground: false });

  expect(listColors(nodes, 'foregroundStyle')).toContain('#F3F4F8');
});

test('opens the app on today when tapped', async () => {
  const nodes = await renderWidget({});

  expect(listModifiers(nodes, 'widgetURL').map(({ url }) => url)).toEqual(['shiftplanner://today']);
});

test('reads as one sentence to VoiceOver', async () => {
  const nodes = await renderWidget({});

  expect(listModifiers(nodes, 'accessibilityLabel').map(({ label }) => label)).toEqual([
    'Me, Thu 12, Night, 19:00 to 07:00, Set off 18:30',
  ]);
});

test('draws a placeholder without props', async () => {
  await publishWidgetSnapshot(buildLondonSnapshot(DAYS_AND_NIGHTS));

  const root = evaluateLayout(mockAppGroup.layoutSource, {}, IOS_17_ENVIRONMENT);

  expect(listModifiers([root], 'containerBackground')).toHaveLength(1);
});
