import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {seedCruise} from '../../test/jest/logbook';
import {stubPorts} from '../../test/stub-api/ports';

const {cozumel, juneau, miami} = stubPorts;

beforeEach(async () => {
  const {store, openScreen} = await launchApp();
  await seedCruise(store, {
    departDate: '2019-07-03',
    returnDate: '2019-07-10',
    embarkPortId: miami.id,
    destinations: [cozumel.id],
  });
  await seedCruise(store, {
    departDate: '2099-07-03',
    returnDate: '2099-07-10',
    destinations: [juneau.id],
  });
  await openScreen('Statistics');
});

test('the map shows the ports of the finished cruises only', async () => {
  const markers = await getVisibleScreen().findAllByTestId('marker');

  expect(markers.map(marker => marker.props.accessibilityLabel)).toEqual([
    'Port of Miami',
    'Port of Cozumel',
  ]);
});

test('the visited countries are ranked', async () => {
  expect(await getVisibleScreen().findByText('Mexico')).toBeOnTheScreen();
});
