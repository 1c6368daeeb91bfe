import type {Browser, Page} from '@playwright/test';
import {launchApp, openTab, pressButton} from './app';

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
const linkDevices = async (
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

/** Launches the app on `phone` and on a second device that joins its account. Returns that device. */
export const launchLinkedDevices = async (
  phone: Page,
  browser: Browser,
): Promise<Page> => {
  const tablet = await browser.newPage();
  await launchApp(phone);
  await launchApp(tablet);
  await linkDevices(phone, tablet);
  return tablet;
};
