import { getCellIndexAt } from './gridLayout';

const GRID_SIZE = { width: 350, height: 400 };

test.each([
  [0, 0, 0],
  [349, 79, 6],
  [50, 80, 8],
  [349, 399, 34],
  [-1, 10, null],
  [350, 10, null],
  [10, 400, null],
])('the point (%i, %i) of a five-week grid has the cell index %p', (x, y, expectedIndex) => {
  expect(getCellIndexAt({ x, y }, GRID_SIZE, 35)).toBe(expectedIndex);
});
