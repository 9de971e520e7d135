import { screen } from '@testing-library/react-native';

const CELL_NAME_PATTERN = /^\w+day \d+ \w+(?=,)/;

/** `dayAndMonth` is written as "12 March". */
function createCellQuery(dayAndMonth: string) {
  return { name: new RegExp(`^\\w+day ${dayAndMonth},`) };
}

export function getCell(dayAndMonth: string) {
  return screen.getByRole('button', createCellQuery(dayAndMonth));
}

export function findCell(dayAndMonth: string) {
  return screen.findByRole('button', createCellQuery(dayAndMonth));
}

/** `month` is written as "March 2026". */
export function getTitle(month: string) {
  return screen.getByRole('button', { name: `${month}, choose a month` });
}

/**
 * Returns a function that lists the dates of the cells that have rendered since this call. Each
 * render of a cell gives its host view a new props object.
 */
export function recordCellRenders(): () => string[] {
  const records = screen
    .getAllByRole('button', { name: CELL_NAME_PATTERN })
    .map((cell) => ({ cell, initialProps: cell.props }));
  return () =>
    records
      .filter(({ cell, initialProps }) => cell.props !== initialProps)
      .map(({ cell }) => cell.props.accessibilityLabel.split(',')[0]);
}
