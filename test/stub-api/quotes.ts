import type {Quote, QuoteStatus} from '../../api/generated';
import type {QuoteFields} from '../../store/quotes';
import type {RecordedRequest, Replies} from './server';

export const quoteFields: QuoteFields = {
  name: 'Test Traveller',
  email: 'traveller@example.com',
  region: 'alaska',
  month: '2030-07',
  travellers: 2,
  budget: 'mid',
  notes: '',
};

export const createStubQuote = (fields: Partial<Quote> = {}): Quote => ({
  ...quoteFields,
  id: '00000000-0000-4000-8000-0000000000a1',
  status: 'sent',
  createdAt: '2026-03-04T12:00:00Z',
  ...fields,
});

/** Replies to `POST /quotes` with the submitted request in `status`. */
export const createSubmissionReply =
  (status: QuoteStatus) =>
  ({body}: RecordedRequest): Quote =>
    createStubQuote({...JSON.parse(body), status});

export const quoteReplies: Replies = {
  'GET /quotes': [],
  'POST /quotes': createSubmissionReply('sent'),
};
