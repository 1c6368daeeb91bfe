import {fireEvent, userEvent} from '@testing-library/react-native';
import {selectQuotes} from '../../store/quotes';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {
  createStubQuote,
  createSubmissionReply,
} from '../../test/stub-api/quotes';

const NEXT_YEAR = new Date().getUTCFullYear() + 1;

const openQuoteRequest = async (options?: Parameters<typeof launchApp>[0]) => {
  const app = await launchApp(options);
  await app.openScreen('QuoteRequest');
  return app;
};

const pressControl = async (name: string, role = 'button') =>
  userEvent.press(await getVisibleScreen().findByRole(role, {name}));

const enterText = (label: string, text: string) =>
  fireEvent.changeText(getVisibleScreen().getByLabelText(label), text);

const fillForm = async () => {
  enterText('Name', 'Test Traveller');
  enterText('E-mail', 'traveller@example.com');
  await pressControl('Region, Choose');
  await pressControl('Alaska', 'radio');
  await pressControl('Month, Choose');
  await pressControl(`July ${NEXT_YEAR}`, 'radio');
};

test('submitting sends every field', async () => {
  const {api} = await openQuoteRequest();
  await fillForm();
  await pressControl('More travellers');
  await pressControl('Luxury', 'radio');
  enterText('Notes', 'A balcony, please');

  await pressControl('Request a free quote');
  await getVisibleScreen().findByText('Sent');

  expect(JSON.parse(api.getRequests('POST /quotes')[0]!.body)).toMatchObject({
    name: 'Test Traveller',
    email: 'traveller@example.com',
    region: 'alaska',
    month: `${NEXT_YEAR}-07`,
    travellers: 3,
    budget: 'luxury',
    notes: 'A balcony, please',
  });
});

test('submitting offline confirms that the request is saved', async () => {
  await openQuoteRequest({isOffline: true});
  await fillForm();

  await pressControl('Request a free quote');

  expect(await getVisibleScreen().findByText('Request saved')).toBeVisible();
});

test('an empty form shows its errors and saves nothing', async () => {
  const {store} = await openQuoteRequest();

  await pressControl('Request a free quote');

  expect(await getVisibleScreen().findAllByRole('alert')).toHaveLength(4);
  expect(selectQuotes(store.getState())).toEqual([]);
});

test('the traveller count stops at one', async () => {
  await openQuoteRequest();

  await pressControl('Fewer travellers');

  expect(
    getVisibleScreen().getByRole('button', {name: 'Fewer travellers'}),
  ).toBeDisabled();
});

test('leaving an edited form asks first', async () => {
  const {services} = await openQuoteRequest();
  await fillForm();

  await pressTopBarButton('back');

  expect(services.dialogs.getOpenDialog()?.title).toBe('Discard your changes?');
});

test('Retry queues a failed request on the server again', async () => {
  await openQuoteRequest({
    replies: {
      'GET /quotes': [createStubQuote({status: 'failed'})],
      'POST /quotes': createSubmissionReply('failed'),
      'POST /quotes/*/retry': createStubQuote({status: 'sent'}),
    },
  });

  await pressControl('Retry Alaska · July 2030');

  expect(await getVisibleScreen().findByText('Sent')).toBeVisible();
});

test('requests after the third are listed on request', async () => {
  const quotes = ['1', '2', '3', '4'].map(id => createStubQuote({id}));
  const {openScreen} = await launchApp({replies: {'GET /quotes': quotes}});
  await openScreen('QuoteRequest');

  fireEvent.press(await getVisibleScreen().findByText('Show all 4 requests'));

  expect(getVisibleScreen().getAllByText('Sent')).toHaveLength(4);
});
