import openApiDocument from '../../server/openapi.json';
import {quoteFields} from '../../test/stub-api/quotes';
import {QUOTE_RULES, quoteSchema, toQuoteFields} from './quoteSchema';

test('the form has the rules of the server', () => {
  expect(
    openApiDocument.components.schemas.QuoteSubmission.properties,
  ).toMatchObject(QUOTE_RULES);
});

test.each([
  ['a blank name', {name: '  '}],
  ['an address without a domain suffix', {email: 'traveller@example'}],
  ['two addresses', {email: 'a@example.com, b@example.com'}],
  ['no region', {region: ''}],
  ['no month', {month: ''}],
  ['1,001 characters of notes', {notes: 'x'.repeat(1001)}],
])('%s is invalid', (_, fields) => {
  expect(quoteSchema.isValidSync({...quoteFields, ...fields})).toBe(false);
});

test('an emoji counts as one character', () => {
  const notes = '🚢'.repeat(1000);

  expect(quoteSchema.isValidSync({...quoteFields, notes})).toBe(true);
});

test('the space that autocomplete adds to an address is removed', () => {
  const fields = toQuoteFields({...quoteFields, email: 'a@example.com '});

  expect(fields.email).toBe('a@example.com');
});
