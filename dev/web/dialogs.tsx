import {createRoot} from 'react-dom/client';
import type {Dialogs} from '../../services/dialogs';

export const dialogs: Dialogs = {
  showDialog: ({title, message, buttons}) =>
    new Promise(resolve => {
      const container = document.createElement('div');
      document.body.append(container);
      const root = createRoot(container);
      const closeDialog = (choice: Parameters<typeof resolve>[0]) => {
        root.unmount();
        container.remove();
        resolve(choice);
      };
      root.render(
        <dialog
          className="dialog"
          role="alertdialog"
          aria-label={title}
          ref={element => element?.showModal()}
          onCancel={() => closeDialog(null)}>
          <h2>{title}</h2>
          {message && <p>{message}</p>}
          {buttons.map(({choice, label, style}) => (
            <button
              key={choice}
              className={style}
              onClick={() => closeDialog(choice)}>
              {label}
            </button>
          ))}
        </dialog>,
      );
    }),
};
