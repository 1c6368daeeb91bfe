import type {RootState} from '../../store/store';
import {selectLatestPendingTimestamp} from '../../store/sync/pendingRows';
import {runWithClockOffset} from './clock';
import {selectLogbook, type Device} from './device';

type Row = {id: string} & Record<string, unknown>;

/** An edit counts as made at some time in this range, which is one instant without clock skew. */
interface TimeRange {
  earliest: number;
  latest: number;
}

interface Edit extends TimeRange {
  row: Row;
  field: string;
  replacedValue: unknown;
}

/** Each step writes a new text to these, so a value identifies its edit. */
const TEXT_FIELDS = ['memories', 'cabin', 'title', 'text'];
/** `id` stands for the row's creation. */
const TRACKED_FIELDS = [...TEXT_FIELDS, 'returnDate', 'done', 'id'];

const indexRows = (state: RootState) => {
  const rows: Row[] = Object.values(selectLogbook(state)).flat();
  return new Map(rows.map(row => [row.id, row]));
};

const getParentId = (row: Row) => ('width' in row ? row.cruiseId : row.listId);

const canBeLater = (first: TimeRange, second: TimeRange) =>
  first.latest >= second.earliest;

/** Records what users did on each device, and checks a final state against it. */
export const createEditHistory = () => {
  const edits: Edit[] = [];
  const deletions: (TimeRange & {id: string})[] = [];
  const writes: (TimeRange & {row: Row})[] = [];

  const recordEdit = (
    device: Device,
    clockOffsetMs: number,
    edit: () => unknown,
  ) => {
    const rowsBefore = indexRows(device.getState());
    const earliest = Date.now() + Math.min(0, clockOffsetMs);
    const deletedRows = new Map<string, Row>();
    const unsubscribe = device.subscribe(() => {
      const rows = indexRows(device.getState());
      rowsBefore.forEach((row, id) => rows.has(id) || deletedRows.set(id, row));
    });
    runWithClockOffset(clockOffsetMs, edit);
    unsubscribe();
    const time = {
      earliest,
      latest: selectLatestPendingTimestamp(device.getState()),
    };

    const rowsAfter = indexRows(device.getState());
    for (const [id, row] of deletedRows) {
      if (rowsAfter.has(id)) {
        writes.push({...time, row});
      } else {
        deletions.push({...time, id});
      }
    }
    for (const [id, row] of rowsAfter) {
      for (const field of TRACKED_FIELDS) {
        const replacedValue = rowsBefore.get(id)?.[field];
        if (row[field] !== replacedValue) {
          edits.push({...time, row, field, replacedValue});
          writes.push({...time, row});
        }
      }
    }
  };

  const isAccountedFor = (edit: Edit, finalRow: Row | undefined) => {
    const {row, field} = edit;
    if (!finalRow) {
      return deletions.some(
        deletion =>
          [row.id, getParentId(row)].includes(deletion.id) &&
          canBeLater(deletion, edit),
      );
    }
    return edits.some(
      winner =>
        winner.row.id === row.id &&
        winner.field === field &&
        winner.row[field] === finalRow[field] &&
        canBeLater(winner, edit),
    );
  };

  const findViolations = (state: RootState) => {
    const finalRows = indexRows(state);
    return {
      /** Lost to something other than a later edit of the field or a later deletion. */
      lostEdits: edits.filter(
        edit => !isAccountedFor(edit, finalRows.get(edit.row.id)),
      ),
      /** The text that the user saw and replaced came back, which no clock skew excuses. */
      revertedEdits: edits.filter(
        ({row, field, replacedValue}) =>
          TEXT_FIELDS.includes(field) &&
          replacedValue !== undefined &&
          finalRows.get(row.id)?.[field] === replacedValue,
      ),
      /** The row came back without a later write to it or to one of its children. */
      revertedDeletions: deletions.filter(
        deletion =>
          finalRows.has(deletion.id) &&
          !writes.some(
            write =>
              [write.row.id, getParentId(write.row)].includes(deletion.id) &&
              canBeLater(write, deletion),
          ),
      ),
      orphans: [...finalRows.values()].filter(row => {
        const parentId = getParentId(row);
        return typeof parentId === 'string' && !finalRows.has(parentId);
      }),
    };
  };

  return {recordEdit, findViolations};
};
