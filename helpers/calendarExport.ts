import {createEvent, type DateArray} from 'ics';
import type {Cruise, Port} from '../api/generated';
import type {TextFile} from '../services/sharing';
import {addDaysToDate} from './calendarDates';
import {listCruisePortIds} from './itinerary';

const splitDate = (date: string) => date.split('-').map(Number) as DateArray;

/** An all-day event over the whole cruise. Calendars get shared, so it has no cabin or memories. */
export const createCalendarFile = (
  cruise: Cruise,
  portsById: Record<string, Port | undefined>,
): TextFile => {
  const portNames = listCruisePortIds(cruise).flatMap(
    id => portsById[id]?.name ?? [],
  );
  const {error, value} = createEvent({
    productId: '-//Wakeline//Logbook//EN',
    uid: `${cruise.id}@wakeline.app`,
    title: cruise.shipName,
    start: splitDate(cruise.departDate),
    // The end date is exclusive.
    end: splitDate(addDaysToDate(cruise.returnDate, 1)),
    location: portsById[cruise.embarkPortId ?? '']?.name,
    description: portNames.join(' – '),
  });
  if (!value) {
    throw error;
  }
  return {name: 'cruise.ics', mimeType: 'text/calendar', content: value};
};
