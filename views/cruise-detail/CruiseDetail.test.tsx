import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {addDaysToDate} from '../../helpers/calendarDates';
import {getLocalDate} from '../../helpers/dateFormat';
import {selectCruiseById, type CruiseFields} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {connectionRestored} from '../../store/lifecycle';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {stubPorts} from '../../test/stub-api/ports';
import {RawReply, type Replies} from '../../test/stub-api/server';
import {createShip} from '../../test/stub-api/ships';
import {sailedVoyage} from '../../test/stub-api/voyages';
import {addCruise} from '../../test/sync/rows';

const {miami, nassau, cozumel} = stubPorts;
const PAST_DATES = {departDate: '2023-07-10', returnDate: '2023-07-12'};
const SAILED = {'GET /ships/*/voyage': sailedVoyage};

const getDatesFromToday = (dayCount: number) => {
  const today = getLocalDate(Date.now(), miami.timeZone);
  return {
    departDate: addDaysToDate(today, dayCount),
    returnDate: addDaysToDate(today, dayCount + 7),
  };
};

const openCruise = async (fields: Partial<CruiseFields>, replies?: Replies) => {
  const app = await launchApp({replies});
  const cruiseId = await act(async () =>
    addCruise(app.store, {
      shipId: createShip().id,
      shipName: 'Icon of the Seas',
      embarkPortId: miami.id,
      ...fields,
    }),
  );
  await app.openScreen('CruiseDetail', {cruiseId});
  return {...app, cruiseId};
};

const findText = (text: string | RegExp) => getVisibleScreen().findByText(text);

describe('before the cruise', () => {
  test('shows the countdown', async () => {
    await openCruise(getDatesFromToday(30));

    expect(await findText('30 days')).toBeOnTheScreen();
  });

  test('shows where the ship is now', async () => {
    await openCruise(getDatesFromToday(30));

    expect(await findText('To Cozumel')).toBeOnTheScreen();
  });
});

describe('during the cruise', () => {
  test('shows the day number', async () => {
    await openCruise(getDatesFromToday(-1));

    expect(await findText('Day 2 of 8')).toBeOnTheScreen();
  });

  test('shows when the next port is due', async () => {
    await openCruise(getDatesFromToday(-1));

    expect(await findText(/^Due \w+ \d+ \w+, \d\d:\d\d$/)).toBeOnTheScreen();
  });
});

test('says that the position is old when a Wi-Fi login page answers', async () => {
  const {api, store} = await openCruise(getDatesFromToday(-1));
  await findText('To Cozumel');
  api.replies['GET /ships/changes'] = new RawReply(200, '<html>Log in</html>');

  await act(async () => store.dispatch(connectionRestored()));

  expect(await findText(/Showing positions from/)).toBeOnTheScreen();
});

describe('after the cruise', () => {
  test('shows the distance sailed', async () => {
    await openCruise(PAST_DATES, SAILED);

    expect(await findText('1,372')).toBeOnTheScreen();
  });

  test('shows the real times in port time', async () => {
    await openCruise(PAST_DATES, SAILED);

    expect(await findText('Tue 11 Jul, 08:05 – 17:00')).toBeOnTheScreen();
  });

  test('claims no distance without a track', async () => {
    await openCruise(PAST_DATES);

    await findText('No route was recorded for this cruise.');
    expect(getVisibleScreen().queryByText(/Nautical miles/)).toBeNull();
  });

  test('adds the visited ports after the user’s own destinations', async () => {
    const {store, cruiseId} = await openCruise(
      {...PAST_DATES, destinations: [cozumel.id]},
      SAILED,
    );

    fireEvent.press(await findText('Add 1 visited port'));

    expect(selectCruiseById(store.getState(), cruiseId)?.destinations).toEqual([
      cozumel.id,
      nassau.id,
    ]);
  });

  test('keeps the route for an offline relaunch', async () => {
    const {services, cruiseId} = await openCruise(PAST_DATES, SAILED);
    await findText('1,372');

    const {openScreen} = await launchApp({
      services: {storage: services.storage},
      isOffline: true,
    });
    await openScreen('CruiseDetail', {cruiseId});

    expect(await findText('1,372')).toBeOnTheScreen();
  });

  test('loads the route on Retry after a failure', async () => {
    const {api} = await openCruise(PAST_DATES, {
      'GET /ships/*/voyage': new RawReply(503),
    });
    const retryButton = await findText('Retry');
    Object.assign(api.replies, SAILED);

    fireEvent.press(retryButton);

    expect(await findText('1,372')).toBeOnTheScreen();
  });

  test('deleting the cruise deletes its saved route', async () => {
    const {store, services, cruiseId} = await openCruise(PAST_DATES, SAILED);
    await findText('1,372');

    await act(async () =>
      store.dispatch(deleteCruise({id: cruiseId, keepLists: false})),
    );

    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/^voyage:/),
    );
  });
});

test('closes when the cruise is deleted', async () => {
  const {store, services, cruiseId} = await openCruise(PAST_DATES);

  await act(async () =>
    store.dispatch(deleteCruise({id: cruiseId, keepLists: false})),
  );

  await waitFor(() =>
    expect(services.navigator.getVisibleScreenId()).toBe('Home'),
  );
});

describe('sharing', () => {
  test.each([
    [getDatesFromToday(30), '30 days until I sail on Icon of the Seas!'],
    [
      PAST_DATES,
      'My cruise on Icon of the Seas: 2 nights · 1,372 nautical miles',
    ],
  ])('shares the image with a line of text', async (dates, expectedText) => {
    const {services} = await openCruise(dates, SAILED);
    await pressTopBarButton('Share');
    await findText(expectedText);

    fireEvent.press(await findText('Share image'));

    expect(services.sharing.texts).toEqual([expectedText]);
  });

  test.each([getDatesFromToday(30), getDatesFromToday(-1), PAST_DATES])(
    'never shows the cabin number',
    async dates => {
      await openCruise({...dates, cabin: '10264'}, SAILED);

      await pressTopBarButton('Share');

      await findText('Share image');
      expect(getVisibleScreen().queryByText(/10264/)).toBeNull();
    },
  );

  test('closes when the cruise is deleted on another device', async () => {
    const {store, services, cruiseId} = await openCruise(PAST_DATES);
    await pressTopBarButton('Share');

    await act(async () =>
      store.dispatch(deleteCruise({id: cruiseId, keepLists: false})),
    );

    await waitFor(() =>
      expect(services.navigator.getVisibleScreenId()).toBe('Home'),
    );
  });

  test('shares a calendar event', async () => {
    const {services} = await openCruise(PAST_DATES);

    fireEvent.press(await findText('Add to calendar'));

    expect(services.sharing.files).toMatchObject([{name: 'cruise.ics'}]);
  });
});
