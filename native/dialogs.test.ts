import {Alert} from 'react-native';
import {dialogs} from './dialogs';

const showDialog = () => {
  const alert = jest.spyOn(Alert, 'alert');
  const choice = dialogs.showDialog({
    title: 'Delete?',
    buttons: [{choice: 'delete', label: 'Delete'}],
  });
  const [, , buttons, options] = alert.mock.lastCall!;
  return {choice, buttons, options};
};

test('resolves with the pressed button’s choice', async () => {
  const {choice, buttons} = showDialog();

  buttons?.[0]?.onPress?.();

  expect(await choice).toBe('delete');
});

test('resolves with null when Android dismisses the dialog', async () => {
  const {choice, options} = showDialog();

  options?.onDismiss?.();

  expect(await choice).toBeNull();
});
