import {getVisibleScreen, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {test} from '../playwright/fixtures';
import {fillQuoteForm, openQuoteRequest} from '../playwright/quotes';
import {createStubQuote} from '../stub-api/quotes';

test('empty and invalid quote form @main', async ({page}) => {
  await openQuoteRequest(page);
  await captureScreen(page, 'quote-empty');
  await pressButton(page, 'Request a free quote');
  await captureScreen(page, 'quote-errors');
});

test('quote pickers', async ({page}) => {
  await openQuoteRequest(page);
  await pressButton(page, 'Region, Choose');
  await captureScreen(page, 'quote-region');
  await page.getByRole('radio', {name: 'Mediterranean'}).click();
  await pressButton(page, 'Month, Choose');
  await captureScreen(page, 'quote-month');
});

test('quote confirmation', async ({page, context}) => {
  await openQuoteRequest(page);
  await context.setOffline(true);
  await fillQuoteForm(page);
  await pressButton(page, 'Request a free quote');
  await captureScreen(page, 'quote-offline');
  await context.setOffline(false);
  await getVisibleScreen(page)
    .getByText('Sent', {exact: true})
    .waitFor({timeout: 60_000});
  await captureScreen(page, 'quote-sent');
});

test('earlier quote requests @main', async ({page}) => {
  const quotes = [
    createStubQuote({id: '1', status: 'queued'}),
    createStubQuote({id: '2', status: 'failed', region: 'mediterranean'}),
    createStubQuote({id: '3', region: 'australia-new-zealand'}),
    createStubQuote({id: '4'}),
  ];
  await page.route('**/api/quotes', route => route.fulfill({json: quotes}));
  await openQuoteRequest(page);
  await page.getByRole('button', {name: 'Show all 4 requests'}).waitFor();
  await captureScreen(page, 'quote-requests');
  await fillQuoteForm(page, {region: 'Mexico & Central America'});
  await page.getByText('We send only').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-filled');
});
