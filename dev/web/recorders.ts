import {createMemoryWidgetStore} from '../../test/fakes/widgetStore';
import {createRecordingPushSender} from '../recordingPushSender';

/** Stand-ins for output that has no place on screen. The console and Playwright read `window.recorders`. */
export const recorders = {
  pushSender: createRecordingPushSender(),
  widgetStore: createMemoryWidgetStore(),
};

declare global {
  interface Window {
    recorders: typeof recorders;
  }
}

window.recorders = recorders;
