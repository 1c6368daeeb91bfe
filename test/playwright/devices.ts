import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';

export const openLinkDevice = async (page: Page): Promise<void> => {
  await openTab(page, 'More');
  await pressButton(page, 'Link another device');
};

export const enterLinkCode = async (
  page: Page,
  code: string,
): Promise<void> => {
  await page.getByRole('radio', {name: 'Enter a code'}).click();
  await page.getByRole('textbox', {name: 'Link code'}).fill(code);
  await pressButton(page, 'Link this device');
};

/** Makes `joiningDevice` join the account of `accountDevice`. Both end on More. */
export const linkDevices = async (
  accountDevice: Page,
  joiningDevice: Page,
): Promise<void> => {
  await openLinkDevice(accountDevice);
  await pressButton(accountDevice, 'Get a link code');
  const code = await accountDevice.getByTestId('account-code').innerText();
  await pressButton(accountDevice, 'Back');

  await openLinkDevice(joiningDevice);
  await enterLinkCode(joiningDevice, code);
  await joiningDevice.getByText('This device is now linked').waitFor();
};
