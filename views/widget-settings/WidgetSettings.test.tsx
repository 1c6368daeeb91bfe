import {act, userEvent, waitFor} from '@testing-library/react-native';
import {addDaysToDate} from '../../helpers/calendarDates';
import {getLocalDate} from '../../helpers/dateFormat';
import {createCruise} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {createCruiseFields} from '../../test/fakes/cruises';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';

/** `departures` maps ship names to the number of days until departure. */
const openWidgetSettings = async (departures: Record<string, number> = {}) => {
  const app = await launchApp({isOffline: true});
  const actions = Object.entries(departures).map(([shipName, dayCount]) => {
    const departDate = addDaysToDate(getLocalDate(Date.now(), 'UTC'), dayCount);
    return createCruise(
      createCruiseFields({
        shipName,
        departDate,
        returnDate: addDaysToDate(departDate, 7),
        embarkPortId: null,
      }),
    );
  });
  await act(async () => actions.forEach(action => app.store.dispatch(action)));
  await app.openScreen('WidgetSettings');
  return {...app, cruiseIds: actions.map(action => action.payload.id)};
};

const selectOption = async (name: RegExp) =>
  userEvent.press(await getVisibleScreen().findByRole('radio', {name}));
const findPreview = (text: string) =>
  getVisibleScreen().findByLabelText(`Ocean widget: ${text}`);

test('previews "Plan your next cruise" with an empty logbook', async () => {
  await openWidgetSettings();

  expect(await findPreview('Plan your next cruise')).toBeTruthy();
});

test('previews the next upcoming cruise by default', async () => {
  await openWidgetSettings({Arvia: 90, Noordam: 30});

  expect(await findPreview('30 days, Noordam')).toBeTruthy();
});

test('previews the chosen cruise', async () => {
  await openWidgetSettings({Arvia: 90, Noordam: 30});

  await selectOption(/Arvia/);

  expect(await findPreview('90 days, Arvia')).toBeTruthy();
});

test('does not offer a past cruise', async () => {
  await openWidgetSettings({Arvia: -90});

  expect(getVisibleScreen().queryByRole('radio', {name: /Arvia/})).toBeNull();
});

test('selects the next cruise again when the chosen one is deleted', async () => {
  const {store, cruiseIds} = await openWidgetSettings({Arvia: 90, Noordam: 30});
  await selectOption(/Arvia/);

  await act(async () =>
    store.dispatch(deleteCruise({id: cruiseIds[0]!, keepLists: false})),
  );

  expect(
    getVisibleScreen().getByRole('radio', {name: /Next upcoming cruise/}),
  ).toBeChecked();
});

test('the chosen style reaches the stored snapshot', async () => {
  const {services} = await openWidgetSettings();

  await selectOption(/Classic/);

  await waitFor(() =>
    expect(services.widgetStore.getSnapshot()?.style).toBe('classic'),
  );
});
