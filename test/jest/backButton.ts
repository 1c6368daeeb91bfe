import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

// Jest loads the iOS BackHandler, which never calls its listeners.
const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

/** Presses Android's back key in the app that was launched last. */
export const pressAndroidBack = () =>
  act(async () => addEventListener.mock.lastCall?.[1]());
