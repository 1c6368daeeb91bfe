import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {createRecordingPushSender} from '../../dev/recordingPushSender';
import {selectPushEnabled} from '../../store/settings';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';

const openMore = async (isGranted: boolean) => {
  const app = await launchApp({
    services: {pushSender: createRecordingPushSender({isGranted})},
  });
  await pressTab('More');
  return app;
};

const setSwitch = (value: boolean) =>
  act(async () => {
    fireEvent(
      getVisibleScreen().getByRole('switch', {name: 'Notifications'}),
      'valueChange',
      value,
    );
  });

test.each([true, false])(
  'turning the switch on with isGranted %s sets pushEnabled to the same',
  async isGranted => {
    const {store} = await openMore(isGranted);
    await setSwitch(false);

    await setSwitch(true);

    expect(selectPushEnabled(store.getState())).toBe(isGranted);
  },
);

test('a refused permission leads to the system settings', async () => {
  const {services} = await openMore(false);
  const openSettings = jest.spyOn(services.pushSender, 'openSettings');
  await setSwitch(true);

  services.dialogs.pressButton('Open Settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
