import {createPort, stubPorts} from '../test/stub-api/ports';
import {packPorts, unpackPort} from './packedPorts';

const createPorts = (count: number) =>
  Array.from({length: count}, (_, index) =>
    createPort({id: `WPI-${index}`, name: `Петропавловск "${index}"`}),
  );

test('unpacking restores every field', () => {
  const ports = Object.values(stubPorts);

  expect(packPorts(ports).map(unpackPort)).toEqual(ports);
});

test('twice the World Port Index is cached whole', () => {
  expect(packPorts(createPorts(8000))).toHaveLength(8000);
});

test('the stored value stays under 2 MB for a directory of any size', () => {
  const rows = JSON.stringify(packPorts(createPorts(40_000)));

  expect(Buffer.byteLength(JSON.stringify({rows}))).toBeLessThan(2_000_000);
});
