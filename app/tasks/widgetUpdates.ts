import {buildWidgetSnapshot} from '../../helpers/widgetSnapshot';
import {appForegrounded} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {selectWidgetSource} from '../../store/widgetSource';
import type {BackgroundTask} from '../context';

/** Keeps the work out of the frame that shows a launch or an edit, and merges bursts of changes. */
const WRITE_DELAY_MS = 300;

/** Rewrites the widget snapshot at launch, on foreground and when its source changes. */
export const startWidgetUpdates: BackgroundTask = ({store, services}) => {
  const writeSnapshot = () =>
    services.widgetStore.writeSnapshot(
      buildWidgetSnapshot({
        ...selectWidgetSource(store.getState()),
        deviceTimeZone: services.device.getTimeZone(),
        nowMs: Date.now(),
      }),
    );

  let timer = setTimeout(writeSnapshot, WRITE_DELAY_MS);
  const removeListener = store.dispatch(
    addAppListener({
      predicate: (action, state, previousState) =>
        appForegrounded.match(action) ||
        selectWidgetSource(state) !== selectWidgetSource(previousState),
      effect: () => {
        clearTimeout(timer);
        timer = setTimeout(writeSnapshot, WRITE_DELAY_MS);
      },
    }),
  );
  return () => {
    clearTimeout(timer);
    removeListener();
  };
};
