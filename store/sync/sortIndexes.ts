type SortableValues = {id: string; sortIndex: number};

/** Allows 16 moves into one gap before the rows need renumbering. */
export const SORT_INDEX_STEP = 65536;

/** The id breaks ties, so that all devices show the same order after concurrent inserts. */
export const sortBySortIndex = <Values extends SortableValues>(
  rows: Values[],
): Values[] =>
  [...rows].sort(
    (first, second) =>
      first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
  );

export const getNextSortIndex = (rows: SortableValues[]): number =>
  rows.reduce((maximum, row) => Math.max(maximum, row.sortIndex), 0) +
  SORT_INDEX_STEP;

/**
 * Returns the sort indexes that move row `id` to `toIndex`: that row's alone if its new
 * neighbours leave a gap, otherwise every row's.
 */
export const computeMove = (
  rows: SortableValues[],
  id: string,
  toIndex: number,
): SortableValues[] => {
  const sortedRows = sortBySortIndex(rows);
  const fromIndex = sortedRows.findIndex(row => row.id === id);
  const targetIndex = Math.max(0, Math.min(toIndex, rows.length - 1));
  if (fromIndex === -1 || fromIndex === targetIndex) {
    return [];
  }
  const movedRows = sortedRows.splice(fromIndex, 1);
  const sortIndex = findSortIndexBetween(
    sortedRows[targetIndex - 1]?.sortIndex,
    sortedRows[targetIndex]?.sortIndex,
  );
  if (sortIndex !== null) {
    return [{id, sortIndex}];
  }
  sortedRows.splice(targetIndex, 0, ...movedRows);
  return sortedRows.map((row, index) => ({
    id: row.id,
    sortIndex: (index + 1) * SORT_INDEX_STEP,
  }));
};

const findSortIndexBetween = (
  previous: number | undefined,
  next: number | undefined,
): number | null => {
  if (previous === undefined) {
    return (next ?? 0) - SORT_INDEX_STEP;
  }
  if (next === undefined) {
    return previous + SORT_INDEX_STEP;
  }
  return next - previous > 1 ? Math.floor((previous + next) / 2) : null;
};
