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

/** Makes `guest` join the account of `host`. Both end on More. */
export const linkDevices = async (host: Page, guest: Page): Promise<void> => {
  await openLinkDevice(host);
  await pressButton(host, 'Get a link code');
  const code = await host.getByTestId('account-code').innerText();
  await pressButton(host, 'Back');

  await openLinkDevice(guest);
  await enterLinkCode(guest, code);
  await guest.getByText('This device is now linked').waitFor();
};
