import Papa from 'papaparse';
import type {Checklist, ChecklistItem, Cruise, Port} from '../api/generated';
import type {TextFile} from '../services/sharing';
import {countNights} from './countdown';

const EXPORT_FORMAT_VERSION = 1;
/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

export interface Logbook {
  cruises: readonly Cruise[];
  checklists: readonly Checklist[];
  items: readonly ChecklistItem[];
  portsById: Record<string, Port | undefined>;
}

const describePort = ({portsById}: Logbook, id: string) => ({
  id,
  name: portsById[id]?.name ?? id,
});

const listChecklists = ({checklists, items}: Logbook) => {
  const lists = new Map(
    checklists.map(({id, cruiseId, title, template}) => [
      id,
      {
        id,
        cruiseId,
        title,
        template,
        items: [] as {text: string; done: boolean}[],
      },
    ]),
  );
  [...items]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .forEach(({listId, text, done}) =>
      lists.get(listId)?.items.push({text, done}),
    );
  return [...lists.values()];
};

export const createJsonFile = (logbook: Logbook): TextFile => {
  const cruises = logbook.cruises.map(cruise => ({
    id: cruise.id,
    shipName: cruise.shipName,
    shipImo: cruise.shipId,
    line: cruise.line,
    departDate: cruise.departDate,
    returnDate: cruise.returnDate,
    embarkPort:
      cruise.embarkPortId && describePort(logbook, cruise.embarkPortId),
    destinations: cruise.destinations.map(id => describePort(logbook, id)),
    cabin: cruise.cabin,
    memories: cruise.memories,
  }));
  const document = {
    formatVersion: EXPORT_FORMAT_VERSION,
    cruises,
    checklists: listChecklists(logbook),
  };
  return {
    name: 'wakeline.json',
    mimeType: 'application/json',
    content: JSON.stringify(document, null, 2),
  };
};

const createCsvFile = (name: string, rows: unknown[][]): TextFile => ({
  name,
  mimeType: 'text/csv',
  // Every cell is quoted, for spreadsheets that also split on semicolons.
  content:
    BYTE_ORDER_MARK +
    Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN, quotes: true}),
});

const createCruisesCsv = (logbook: Logbook): TextFile =>
  createCsvFile('wakeline-cruises.csv', [
    [
      'Ship',
      'Line',
      'Departure',
      'Return',
      'Nights',
      'Embark port',
      'Destinations',
      'Cabin',
      'Memories',
    ],
    ...logbook.cruises.map(cruise => [
      cruise.shipName,
      cruise.line,
      cruise.departDate,
      cruise.returnDate,
      countNights(cruise),
      cruise.embarkPortId && describePort(logbook, cruise.embarkPortId).name,
      cruise.destinations.map(id => describePort(logbook, id).name).join('; '),
      cruise.cabin,
      cruise.memories,
    ]),
  ]);

const createChecklistsCsv = (logbook: Logbook): TextFile =>
  createCsvFile('wakeline-checklists.csv', [
    ['Checklist', 'Ship', 'Departure', 'Item', 'Done'],
    ...listChecklists(logbook).flatMap(({title, cruiseId, items}) => {
      const cruise = logbook.cruises.find(({id}) => id === cruiseId);
      const listCells: unknown[] = [
        title,
        cruise?.shipName,
        cruise?.departDate,
      ];
      return items.length === 0
        ? [[...listCells, null, null]]
        : items.map(({text, done}) => [...listCells, text, done]);
    }),
  ]);

export const createCsvFiles = (logbook: Logbook): TextFile[] => [
  createCruisesCsv(logbook),
  createChecklistsCsv(logbook),
];
