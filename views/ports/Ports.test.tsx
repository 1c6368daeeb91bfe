import {fireEvent, waitFor} from '@testing-library/react-native';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';
import {stubPorts} from '../../test/stub-api/ports';
import {RawReply} from '../../test/stub-api/server';
import {
  createFleetReply,
  createShip,
  getMinutesAgo,
} from '../../test/stub-api/ships';

const PORT_NAMES = Object.values(stubPorts).map(port => port.name);

const openPorts = async (options?: Parameters<typeof launchApp>[0]) => {
  const app = await launchApp(options);
  await pressTab('Ports');
  return app;
};

const expectListedPorts = (names: string[]) =>
  waitFor(() =>
    expect(
      PORT_NAMES.filter(name => getVisibleScreen().queryByText(name)),
    ).toEqual(names),
  );

const typeQuery = (query: string) =>
  fireEvent.changeText(getVisibleScreen().getByRole('searchbox'), query);

const pressText = async (text: string) =>
  fireEvent.press(await getVisibleScreen().findByText(text));

test('search ignores accents', async () => {
  await openPorts();

  typeQuery('malaga');

  await expectListedPorts(['Málaga']);
});

test('a region chip filters the list', async () => {
  await openPorts();

  await pressText('Mediterranean');

  await expectListedPorts(['Málaga', 'Kuşadası']);
});

test('a search with no match in the region can be widened', async () => {
  await openPorts();
  await pressText('Alaska');
  typeQuery('malaga');

  await pressText('Search all ports');

  await expectListedPorts(['Málaga']);
});

test('a starred port is listed under Favourites', async () => {
  await openPorts();
  fireEvent.press(await getVisibleScreen().findByLabelText(/Add Nassau/));

  await pressText('Favourites');

  await expectListedPorts(['Nassau']);
});

test('the count of ships in port omits one that is unheard for over a day', async () => {
  const ships = [10, 120, 25 * 60].map(minutes =>
    createShip({
      id: `${minutes}`,
      status: 'docked',
      portId: 'BSNAS',
      updatedAt: getMinutesAgo(minutes),
    }),
  );

  await openPorts({replies: {'GET /ships/changes': createFleetReply(ships)}});

  expect(await getVisibleScreen().findByText('2 in port')).toBeTruthy();
});

test('the directory is searchable offline after a relaunch', async () => {
  const {services} = await openPorts();
  await expectListedPorts(PORT_NAMES);
  await openPorts({isOffline: true, services: {storage: services.storage}});

  typeQuery('st thomas');

  await expectListedPorts(['Charlotte Amalie']);
});

test('a relaunch on the same day does not download the directory again', async () => {
  const {services} = await openPorts();
  await expectListedPorts(PORT_NAMES);

  const {api} = await openPorts({services: {storage: services.storage}});

  await waitFor(() =>
    expect(api.getRequests('GET /ships/changes')).not.toEqual([]),
  );
  expect(api.getRequests('GET /ports')).toEqual([]);
});

test('Retry loads the directory after a failure', async () => {
  const {api} = await openPorts({replies: {'GET /ports': new RawReply(503)}});
  await getVisibleScreen().findByText('Couldn’t load this');
  api.replies['GET /ports'] = [stubPorts.juneau];

  await pressText('Retry');

  await expectListedPorts(['Juneau']);
});

test('a row opens Port Detail', async () => {
  await openPorts();

  await pressText('Cozumel');

  await waitFor(() => getVisibleScreen().getByText('Cozumel, Mexico'));
});
