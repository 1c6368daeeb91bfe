import type {
  WidgetEntry,
  WidgetSnapshot,
  WidgetStyle,
} from '../services/widgetStore';
import {addDaysToDate, getStartOfDateMs} from './calendarDates';
import {getLocalDate} from './dateFormat';
import {
  createCruiseDescriber,
  describeNotice,
  type WidgetCruise,
} from './widgetContent';

const TIMELINE_DAY_COUNT = 366;
/** The current date differs by up to 2 days between time zones. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

export interface WidgetInput {
  /** In order of departure. */
  cruises: WidgetCruise[];
  /** The cruise to show first. Any other value means the next upcoming one. */
  target: string;
  style: WidgetStyle;
  deviceTimeZone: string;
  nowMs: number;
}

/** Returns the cruises in the order shown, each with its last date on the widget. */
const listCandidates = ({cruises, target}: WidgetInput) => [
  // The chosen cruise stays one more day, for "Welcome home".
  ...cruises
    .filter(cruise => cruise.id === target)
    .map(cruise => ({cruise, lastDate: addDaysToDate(cruise.returnDate, 1)})),
  ...cruises.map(cruise => ({cruise, lastDate: cruise.returnDate})),
];

/** Builds one entry for each midnight of the coming year, moving on whenever a cruise ends. */
export const buildWidgetSnapshot = (input: WidgetInput): WidgetSnapshot => {
  const {style, deviceTimeZone, nowMs} = input;
  const today = getLocalDate(nowMs, deviceTimeZone);
  const earliestDate = addDaysToDate(today, -MAX_ZONE_DIFFERENCE_DAYS);
  const horizonDate = addDaysToDate(today, TIMELINE_DAY_COUNT);

  const entries: WidgetEntry[] = [];
  let currentCruise: WidgetCruise | undefined;
  let nextStart: Pick<WidgetEntry, 'validFrom' | 'timeZone'> = {
    validFrom: today,
    timeZone: null,
  };
  let nextStartMs = nowMs;
  let isTruncated = false;

  for (const {cruise, lastDate} of listCandidates(input)) {
    if (lastDate < earliestDate || isTruncated) {
      continue;
    }
    const timeZone = cruise.timeZone ?? deviceTimeZone;
    const describeDate = createCruiseDescriber(cruise);
    let date = getLocalDate(nextStartMs, timeZone);
    while (date <= lastDate && date <= horizonDate) {
      currentCruise ??= cruise;
      entries.push({...nextStart, ...describeDate(date)});
      date = addDaysToDate(date, 1);
      nextStart = {validFrom: date, timeZone: cruise.timeZone};
    }
    isTruncated = date <= lastDate;
    nextStartMs = Math.max(nextStartMs, getStartOfDateMs(date, timeZone));
  }
  entries.push({
    ...nextStart,
    ...describeNotice(isTruncated ? 'outdated' : 'empty'),
  });

  return {
    cruiseName: currentCruise?.shipName ?? null,
    departDate: currentCruise?.departDate ?? null,
    style,
    timeline: entries as WidgetSnapshot['timeline'],
  };
};
