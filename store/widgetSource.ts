import {createSelector} from '@reduxjs/toolkit';
import {selectCruises} from './cruises';
import {selectEmbarkTimeZones} from './embarkTimeZones';
import {selectWidgetStyle, selectWidgetTarget} from './widgetConfig';

/** Everything in the store that the widget snapshot depends on. */
export const selectWidgetSource = createSelector(
  [selectCruises, selectEmbarkTimeZones, selectWidgetTarget, selectWidgetStyle],
  (cruises, timeZones, target, style) => ({
    cruises: cruises.map(cruise => ({
      ...cruise,
      timeZone: timeZones[cruise.embarkPortId ?? ''] ?? null,
    })),
    target,
    style,
  }),
);
