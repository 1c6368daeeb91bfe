import type {Dialog, Dialogs} from '../../services/dialogs';

export const createFakeDialogs = () => {
  let openDialog: Dialog<string> | null = null;
  let pressOpenDialogButton = (label: string): void => {
    throw new Error(`No dialog is open; cannot press "${label}".`);
  };

  const showDialog: Dialogs['showDialog'] = dialog =>
    new Promise(resolve => {
      openDialog = dialog;
      pressOpenDialogButton = label => {
        const button = dialog.buttons.find(each => each.label === label);
        if (!button) {
          throw new Error(`Dialog "${dialog.title}" has no "${label}" button.`);
        }
        openDialog = null;
        resolve(button.choice);
      };
    });

  return {
    showDialog,
    getOpenDialog: () => openDialog,
    pressButton: (label: string) => pressOpenDialogButton(label),
  };
};
