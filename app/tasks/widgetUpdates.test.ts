import {createCruise} from '../../store/cruises';
import {appBackgrounded, appForegrounded} from '../../store/lifecycle';
import {createAppStore} from '../../store/store';
import {userDataErased} from '../../store/userData';
import {setWidgetStyle} from '../../store/widgetConfig';
import {createCruiseFields} from '../../test/fakes/cruises';
import {createFakeServices} from '../../test/fakes/services';
import {startWidgetUpdates} from './widgetUpdates';

const startTaskWithCruise = () => {
  const services = createFakeServices('');
  const store = createAppStore(services);
  startWidgetUpdates({store, services});
  store.dispatch(
    createCruise(
      createCruiseFields({
        shipName: 'Noordam',
        departDate: '2027-07-31',
        returnDate: '2027-08-07',
      }),
    ),
  );
  const getWrittenSnapshot = () => {
    jest.runOnlyPendingTimers();
    return services.widgetStore.getSnapshot();
  };
  return {
    store,
    services,
    getWrittenSnapshot,
    firstSnapshot: getWrittenSnapshot(),
  };
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-07-01T12:00Z')});
});

afterEach(() => {
  jest.useRealTimers();
});

test('writes the snapshot when a cruise is added', () => {
  expect(startTaskWithCruise().firstSnapshot?.timeline[0]).toMatchObject({
    figure: '30',
    title: 'Noordam',
  });
});

test('writes the snapshot when the style changes', () => {
  const {store, getWrittenSnapshot} = startTaskWithCruise();
  store.dispatch(setWidgetStyle('minimal'));
  expect(getWrittenSnapshot()?.style).toBe('minimal');
});

test('renews the timeline on foreground', () => {
  const {store, getWrittenSnapshot} = startTaskWithCruise();
  store.dispatch(appBackgrounded());
  jest.setSystemTime(new Date('2027-07-11T12:00Z'));
  store.dispatch(appForegrounded());
  expect(getWrittenSnapshot()?.timeline[0].figure).toBe('20');
});

test('deleting all data removes the cruise from the snapshot', () => {
  const {store, getWrittenSnapshot} = startTaskWithCruise();
  store.dispatch(userDataErased());
  expect(JSON.stringify(getWrittenSnapshot())).not.toContain('Noordam');
});

test('a change just before the app enters the background needs no timer', () => {
  const {store, services} = startTaskWithCruise();
  store.dispatch(setWidgetStyle('minimal'));
  store.dispatch(appBackgrounded());
  expect(services.widgetStore.getSnapshot()?.style).toBe('minimal');
});
