import Papa from 'papaparse';
import {createCruiseValues} from '../test/fakes/cruises';
import {stubPorts} from '../test/stub-api/ports';
import {createCsvFiles, createJsonFile, type Logbook} from './logbookExport';

const {miami} = stubPorts;

const createLogbook = (memories = ''): Logbook => ({
  cruises: [createCruiseValues({memories, embarkPortId: miami.id})],
  checklists: [
    {
      id: 'list',
      cruiseId: 'cruise',
      title: 'Packing',
      template: 'packing',
      sortIndex: 1,
    },
  ],
  items: [
    {id: 'b', listId: 'list', text: 'Hat', done: false, sortIndex: 2},
    {id: 'a', listId: 'list', text: 'Passport', done: true, sortIndex: 1},
  ],
  portsById: {[miami.id]: miami},
});

const parseCsvFile = (logbook: Logbook, index: number) =>
  Papa.parse<Record<string, string>>(createCsvFiles(logbook)[index]!.content, {
    header: true,
  }).data;

test('the CSV keeps quotes, line breaks and emoji', () => {
  const memories = 'She said "wow",\nthen 🐋';

  expect(parseCsvFile(createLogbook(memories), 0)[0]?.Memories).toBe(memories);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+2', '\t=1'])(
  'the CSV keeps %j from running as a formula',
  text => {
    expect(parseCsvFile(createLogbook(text), 0)[0]?.Memories).toBe(`'${text}`);
  },
);

test('the CSV lists items in their order, with their cruise', () => {
  expect(parseCsvFile(createLogbook(), 1)).toMatchObject([
    {Checklist: 'Packing', Ship: 'Noordam', Item: 'Passport', Done: 'true'},
    {Checklist: 'Packing', Ship: 'Noordam', Item: 'Hat', Done: 'false'},
  ]);
});

test('the JSON holds the cruises with port names, and the checklists', () => {
  expect(JSON.parse(createJsonFile(createLogbook('=1')).content)).toMatchObject(
    {
      cruises: [{memories: '=1', embarkPort: {id: 'USMIA', name: 'Miami'}}],
      checklists: [{items: [{text: 'Passport', done: true}, {text: 'Hat'}]}],
    },
  );
});
