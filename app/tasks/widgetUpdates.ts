import {buildWidgetSnapshot} from '../../helpers/widgetSnapshot';
import {selectIsForeground} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {selectWidgetSource} from '../../store/widgetSource';
import type {BackgroundTask} from '../context';

/** Keeps the work out of the frame that shows a launch or an edit, and merges bursts of changes. */
const WRITE_DELAY_MS = 300;

/** Rewrites the widget snapshot at launch, on entering or leaving the foreground, and when its source changes. */
export const startWidgetUpdates: BackgroundTask = ({store, services}) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const writeSnapshot = () =>
    services.widgetStore.writeSnapshot(
      buildWidgetSnapshot({
        ...selectWidgetSource(store.getState()),
        deviceTimeZone: services.device.getTimeZone(),
        nowMs: Date.now(),
      }),
    );

  const scheduleWrite = () => {
    clearTimeout(timer);
    // Timers stop in the background, which is when the widget is on screen.
    if (selectIsForeground(store.getState())) {
      timer = setTimeout(writeSnapshot, WRITE_DELAY_MS);
    } else {
      writeSnapshot();
    }
  };

  scheduleWrite();
  const removeListener = store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        selectIsForeground(state) !== selectIsForeground(previousState) ||
        selectWidgetSource(state) !== selectWidgetSource(previousState),
      effect: scheduleWrite,
    }),
  );
  return () => {
    clearTimeout(timer);
    removeListener();
  };
};
