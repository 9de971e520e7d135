// Loading this library resets the fake timers, which would drop the ones that Reanimated sets as it
// loads.
require('@testing-library/react-native');
require('react-native-reanimated').setUpTests();

// Compiling SQLite's WebAssembly takes real time, which waitFor does not allow for on fake timers.
beforeAll(() => require('sql.js')());

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. These sizes make a FlashList render its first 200 items. The
// package's own jestSetup does the same, but also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 10_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 50 }),
  };
});

// A bottom sheet neither opens nor closes until it has been measured.
jest.mock('@gorhom/bottom-sheet/src/hooks/useAnimatedLayout', () => ({
  useAnimatedLayout: () =>
    require('react-native-reanimated').useSharedValue({
      window: { width: 390, height: 844 },
      rawContainerHeight: 844,
      containerHeight: 844,
      containerOffset: { top: 0, right: 0, bottom: 0, left: 0 },
      handleHeight: 24,
      footerHeight: 0,
      contentHeight: 400,
    }),
}));

// The test renderer has no native view tags, and a scrollable sheet warns when it gets none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// For the same reason, Reanimated warns about the scroll view around a sortable list.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
