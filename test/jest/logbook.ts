import {act, fireEvent} from '@testing-library/react-native';
import type {CruiseFields} from '../../store/cruises';
import type {AppStore} from '../../store/store';
import {addCruise} from '../sync/rows';
import {getVisibleScreen} from './launchApp';

afterEach(() => jest.restoreAllMocks());

/** Fixes `Date.now` at an ISO 8601 instant. Timers keep running. */
export const setNow = (instant: string): void => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
};

/** Adds a cruise to the running app's store and returns its id. */
export const seedCruise = (
  store: AppStore,
  fields: Partial<CruiseFields> = {},
) => act(async () => addCruise(store, fields));

export const pressButton = async (name: string | RegExp): Promise<void> => {
  const button = await getVisibleScreen().findByRole('button', {name});
  // The handler's promise is not returned, as it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
};

export const fillField = async (label: string, text: string): Promise<void> => {
  const input = await getVisibleScreen().findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
