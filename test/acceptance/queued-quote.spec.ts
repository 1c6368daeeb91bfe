import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {getVisibleScreen, pressButton} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {fillQuoteForm, openQuoteRequest} from '../playwright/quotes';

const countMessagesFrom = (email: string): number => {
  const directory = process.env.MAIL_DIRECTORY!;
  return readdirSync(directory)
    .map(name => readFileSync(join(directory, name), 'utf8'))
    .filter(message => message.includes(`Reply-To: ${email}`)).length;
};

test('a quote request made offline is queued, then sent on reconnect', async ({
  page,
  context,
}) => {
  const email = `${randomUUID()}@example.com`;
  const screen = getVisibleScreen(page);
  await openQuoteRequest(page);
  await context.setOffline(true);
  await fillQuoteForm(page, {email});
  await pressButton(page, 'Request a free quote');
  await expect(screen.getByText('Queued', {exact: true})).toBeVisible();

  await context.setOffline(false);

  await expect(screen.getByText('Sent', {exact: true})).toBeVisible({
    timeout: 60_000,
  });
  expect(countMessagesFrom(email)).toBe(1);
});
