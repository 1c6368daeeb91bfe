import {createSelector} from '@reduxjs/toolkit';
import {selectCruises} from './cruises';
import {selectPortsById} from './ports';
import {selectWidgetStyle, selectWidgetTarget} from './widgetConfig';

/** Everything in the store that the widget snapshot depends on. */
export const selectWidgetSource = createSelector(
  [selectCruises, selectPortsById, selectWidgetTarget, selectWidgetStyle],
  (cruises, portsById, target, style) => ({
    cruises: cruises.map(cruise => ({
      ...cruise,
      timeZone: portsById[cruise.embarkPortId ?? '']?.timeZone ?? null,
    })),
    target,
    style,
  }),
);
