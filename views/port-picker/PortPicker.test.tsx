import {fireEvent, waitFor} from '@testing-library/react-native';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';

const openPicker = async () => {
  const onSelect = jest.fn();
  const {openScreen} = await launchApp();
  await openScreen('PortPicker', {title: 'Embark port', onSelect});
  await getVisibleScreen().findByText('Juneau');
  return onSelect;
};

const waitUntilClosed = () =>
  waitFor(() => expect(getVisibleScreen().queryByText('Juneau')).toBeNull());

test('choosing a port reports its id and closes the picker', async () => {
  const onSelect = await openPicker();

  fireEvent.press(getVisibleScreen().getByText('Juneau'));

  await waitUntilClosed();
  expect(onSelect.mock.calls).toEqual([['USJNU']]);
});

test('Cancel closes the picker without a choice', async () => {
  const onSelect = await openPicker();

  await pressTopBarButton('Cancel');

  await waitUntilClosed();
  expect(onSelect).not.toHaveBeenCalled();
});
