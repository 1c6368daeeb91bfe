import {AccessibilityInfo} from 'react-native';
import {createObservable} from '../../helpers/observable';

const VISIBLE_DURATION_MS = 6000;

export interface ToastContent {
  text: string;
  onUndo?: () => void;
}

/** Held outside the screens, so that a toast outlives the screen that showed it. */
export const currentToast = createObservable<ToastContent | null>(null);
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = (): void => {
  clearTimeout(hideTimer);
  currentToast.setValue(null);
};

export const showToast = (content: ToastContent): void => {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, VISIBLE_DURATION_MS);
  currentToast.setValue(content);
  AccessibilityInfo.announceForAccessibility(content.text);
};
