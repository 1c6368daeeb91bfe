import {createMemoryStorage} from '../../test/fakes/storage';
import {getVisibleScreen, launchApp, stopApp} from '../../test/jest/launchApp';
import {seedCruise, setNow} from '../../test/jest/logbook';

const losAngelesDevice = {
  getAppVersion: () => '1.0.0',
  getFontScale: () => 1,
  getTimeZone: () => 'America/Los_Angeles',
  getLocaleUnits: () =>
    ({temperature: 'celsius', length: 'metres', clock: '24h'}) as const,
};

/** It is 10 January in Los Angeles and 11 January in Sydney. */
const launchWithSydneyCruise = async () => {
  setNow('2027-01-10T20:00Z');
  const services = {device: losAngelesDevice, storage: createMemoryStorage()};
  const {store} = await launchApp({services});
  await seedCruise(store, {
    embarkPortId: 'AUSYD',
    departDate: '2027-02-09',
    returnDate: '2027-02-16',
  });
  await getVisibleScreen().findByText(/^Sydney/);
  return services;
};

test('a phone in Los Angeles counts in Sydney’s days', async () => {
  await launchWithSydneyCruise();

  expect(getVisibleScreen().getByText('29 days')).toBeTruthy();
});

test('the countdown is unchanged after the ports cache is dropped', async () => {
  const services = await launchWithSydneyCruise();
  await stopApp();
  await services.storage.removeItem('persist:ports');

  await launchApp({services, isOffline: true});

  expect(getVisibleScreen().queryByText(/^Sydney/)).toBeNull();
  expect(getVisibleScreen().getByText('29 days')).toBeTruthy();
});
