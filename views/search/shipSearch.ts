import Fuse from 'fuse.js';
import {normalizeText} from '../../helpers/normalizeText';

export const MIN_QUERY_LENGTH = 2;

/** Shorter queries are within one typo of almost every name. */
const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_RESULT_COUNT = 10;

/** `threshold` is the share of a query's characters that may be wrong. */
const FUSE_OPTIONS = {
  keys: ['text'],
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
};

/** 0 for a prefix of the name, 1 for a prefix of a later word, 2 otherwise. */
const rankMatch = (text: string, query: string): number => {
  if (text.startsWith(query)) {
    return 0;
  }
  return text.includes(` ${query}`) ? 1 : 2;
};

/**
 * Returns a function that finds ships by name: exact matches in `rankMatch`
 * order, or the closest spellings if there is no exact match.
 */
export const createShipSearch = <Ship extends {name: string}>(
  ships: readonly Ship[],
) => {
  const entries = ships
    .map(ship => ({ship, text: normalizeText(ship.name)}))
    .sort((a, b) => (a.text < b.text ? -1 : 1));
  // Fuse breaks ties by index, and a shorter name is the closer spelling.
  const shortestFirst = [...entries].sort(
    (first, second) => first.text.length - second.text.length,
  );
  const fuse = new Fuse(shortestFirst, FUSE_OPTIONS);

  return (rawQuery: string): Ship[] => {
    const query = normalizeText(rawQuery);
    if (query.length < MIN_QUERY_LENGTH) {
      return [];
    }
    const matches = entries
      .filter(({text}) => text.includes(query))
      .sort((a, b) => rankMatch(a.text, query) - rankMatch(b.text, query));
    if (matches.length > 0 || query.length < MIN_FUZZY_QUERY_LENGTH) {
      return matches.map(({ship}) => ship);
    }
    return fuse
      .search(query, {limit: MAX_FUZZY_RESULT_COUNT})
      .map(({item}) => item.ship);
  };
};
