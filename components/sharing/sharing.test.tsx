import {act, fireEvent} from '@testing-library/react-native';
import {
  getVisibleScreen,
  launchApp,
  pressTab,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {createShip} from '../../test/stub-api/ships';

const exportFromMore = async (
  formatLabel: string,
  services: Awaited<ReturnType<typeof launchApp>>['services'],
) => {
  await pressTab('More');
  fireEvent.press(await getVisibleScreen().findByText('Export my data'));
  await act(async () => services.dialogs.pressButton(formatLabel));
};

test.each([
  ['JSON', ['wakeline.json']],
  ['Spreadsheet (CSV)', ['wakeline-cruises.csv', 'wakeline-checklists.csv']],
])('exports %s offline', async (formatLabel, expectedNames) => {
  const {services} = await launchApp({isOffline: true});

  await exportFromMore(formatLabel, services);

  expect(services.sharing.files.map(file => file.name)).toEqual(expectedNames);
});

test('a failed export says so', async () => {
  const {services} = await launchApp();
  jest.spyOn(services.sharing, 'shareFiles').mockRejectedValue(new Error());

  await exportFromMore('JSON', services);

  expect(
    await getVisibleScreen().findByText('That couldn’t be shared. Try again.'),
  ).toBeOnTheScreen();
});

test('Ship Detail shares the ship’s status as text', async () => {
  const {services, openScreen} = await launchApp();
  await openScreen('ShipDetail', {shipId: createShip().id});

  await pressTopBarButton('Share');

  expect(services.sharing.texts).toEqual([
    expect.stringMatching(
      /^Icon of the Seas\nTo Cozumel · 19.4 kn\nRoyal Caribbean · updated /,
    ),
  ]);
});
