import { StyleSheet, View, type ViewProps } from 'react-native';

import { CELL_INSET, useWeekGridLayout } from './useWeekGridLayout';

/** The style of a direct child of `WeekGrid`. Rounded down, so that seven always fit in a row. */
export const WEEK_GRID_CELL = { width: '14.28%', padding: CELL_INSET } as const;

/** Wraps its children into seven columns. Requires a parent with the screen margin. */
export function WeekGrid(props: Omit<ViewProps, 'style'>) {
  const { marginHorizontal } = useWeekGridLayout();
  return <View role="group" {...props} style={[styles.grid, { marginHorizontal }]} />;
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
