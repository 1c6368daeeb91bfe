import {act, fireEvent} from '@testing-library/react-native';

import {getVisibleScreen, launchApp, pressTab} from './launchApp';

export const launchMap: typeof launchApp = async options => {
  const app = await launchApp(options);
  await pressTab('Map');
  return app;
};

export const findMarker = (label: string) =>
  getVisibleScreen().findByLabelText(new RegExp(`^${label}`));

export const pressMarker = async (label: string) => {
  const marker = await findMarker(label);
  await act(async () => fireEvent.press(marker));
};

export const pressText = async (text: string | RegExp) => {
  const element = await getVisibleScreen().findByText(text);
  await act(async () => fireEvent.press(element));
};

export const expectText = async (text: string | RegExp) =>
  expect(await getVisibleScreen().findByText(text)).toBeTruthy();
