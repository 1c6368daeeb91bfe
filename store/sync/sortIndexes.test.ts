import fc from 'fast-check';
import {computeMove, sortBySortIndex} from './sortIndexes';

test('a move gives the expected order, also with equal or adjacent sort indexes', () => {
  const sortIndexes = fc.array(fc.integer({min: -4, max: 4}), {minLength: 1});
  fc.assert(
    fc.property(
      sortIndexes,
      fc.nat(),
      fc.nat(),
      (indexes, fromSeed, toSeed) => {
        const rows = sortBySortIndex(
          indexes.map((sortIndex, index) => ({id: `${index}`, sortIndex})),
        );
        const toIndex = toSeed % rows.length;
        const expectedIds = rows.map(row => row.id);
        const [movedId = ''] = expectedIds.splice(fromSeed % rows.length, 1);
        expectedIds.splice(toIndex, 0, movedId);

        const changes = computeMove(rows, movedId, toIndex);

        const movedRows = rows.map(
          row => changes.find(({id}) => id === row.id) ?? row,
        );
        expect(sortBySortIndex(movedRows).map(row => row.id)).toEqual(
          expectedIds,
        );
      },
    ),
    {seed: 1},
  );
});
