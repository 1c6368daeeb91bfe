import {Alert} from 'react-native';
import type {Dialogs} from '../services/dialogs';

export const dialogs: Dialogs = {
  showDialog: ({title, message, buttons}) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        buttons.map(({choice, label, style}) => ({
          text: label,
          style,
          onPress: () => resolve(choice),
        })),
        {cancelable: true, onDismiss: () => resolve(null)},
      );
    }),
};
