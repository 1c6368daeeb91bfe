import {normalizeText} from './normalizeText';

interface SearchablePort {
  id: string;
  name: string;
  aliases: string[];
  country: string;
  cruiseTier: number;
}

/** Each text starts with a space, so that " word" finds the start of any word. */
interface PortIndexEntry<Port extends SearchablePort> {
  port: Port;
  /** The name, then the aliases. */
  namesText: string;
  /** The names, the country and the id. */
  fullText: string;
}

const SAINT_PATTERN = / (st|saint) /g;

/** "St" and "Saint" are one word, so a name with either is indexed under both. */
const indexName = (name: string): string => {
  const text = ` ${normalizeText(name)}`;
  const respelledText = text.replace(SAINT_PATTERN, word =>
    word === ' st ' ? ' saint ' : ' st ',
  );
  return respelledText === text ? text : `${text} |${respelledText}`;
};

const compareTexts = (first: string, second: string): number =>
  first < second ? -1 : Number(first > second);

/** Indexes `ports` with the major cruise ports first, then by name. */
export const createPortIndex = <Port extends SearchablePort>(
  ports: readonly Port[],
): PortIndexEntry<Port>[] =>
  ports
    .map(port => {
      const namesText = [port.name, ...port.aliases].map(indexName).join(' |');
      const otherText = indexName(`${port.country} ${port.id}`);
      return {port, namesText, fullText: `${namesText} |${otherText}`};
    })
    .sort(
      (first, second) =>
        second.port.cruiseTier - first.port.cruiseTier ||
        compareTexts(first.namesText, second.namesText),
    );

/** Moves the ports with most ships to the front, and keeps the order of the others. */
export const sortByShipCount = <Port extends SearchablePort>(
  index: readonly PortIndexEntry<Port>[],
  shipCounts: ReadonlyMap<string, number>,
): PortIndexEntry<Port>[] => {
  const getCount = ({port}: PortIndexEntry<Port>) =>
    shipCounts.get(port.id) ?? 0;
  const isBusyCruisePort = (entry: PortIndexEntry<Port>) =>
    entry.port.cruiseTier > 0 && getCount(entry) > 0;
  return [
    ...index
      .filter(isBusyCruisePort)
      .sort((first, second) => getCount(second) - getCount(first)),
    ...index.filter(entry => !isBusyCruisePort(entry)),
  ];
};

/**
 * Returns the ports that match `query`, in four groups, each in index order:
 * cruise ports by the start of their name, cruise ports by a later word or an
 * alias, any port by the starts of its words, and names that contain the query.
 */
export const searchPorts = <Port extends SearchablePort>(
  index: readonly PortIndexEntry<Port>[],
  query: string,
): Port[] => {
  const fragment = normalizeText(query);
  const phrase = ` ${fragment}`;
  if (fragment === '') {
    return index.map(entry => entry.port);
  }
  const wordStarts = fragment.split(' ').map(word => ` ${word}`);
  const prefixMatches: Port[] = [];
  const nameMatches: Port[] = [];
  const wordMatches: Port[] = [];
  const fragmentMatches: Port[] = [];
  for (const {port, namesText, fullText} of index) {
    if (port.cruiseTier > 0 && namesText.startsWith(phrase)) {
      prefixMatches.push(port);
    } else if (port.cruiseTier > 0 && namesText.includes(phrase)) {
      nameMatches.push(port);
    } else if (wordStarts.every(wordStart => fullText.includes(wordStart))) {
      wordMatches.push(port);
    } else if (namesText.includes(fragment)) {
      fragmentMatches.push(port);
    }
  }
  return [...prefixMatches, ...nameMatches, ...wordMatches, ...fragmentMatches];
};
