import {validateYupSchema, yupToFormErrors} from 'formik';
import {LIMITS} from '../../store/limits';
import {createCruiseFields} from '../../test/fakes/cruises';
import {createCruiseSchema} from './cruiseSchema';
import {createFormValues, type CruiseFormValues} from './formValues';

const schema = createCruiseSchema('2027-01-10');

const getErrors = (overrides: Partial<CruiseFormValues>) =>
  validateYupSchema(
    createFormValues(createCruiseFields(overrides)),
    schema,
  ).then(() => ({}), yupToFormErrors);

test('a ship name of spaces is missing', async () => {
  expect(await getErrors({shipName: '  '})).toEqual({
    shipName: 'Enter the ship’s name.',
  });
});

test('both dates are required', async () => {
  expect(await getErrors({departDate: '', returnDate: ''})).toEqual({
    departDate: 'Choose a departure date.',
    returnDate: 'Choose a return date.',
  });
});

test('the return cannot be before the departure', async () => {
  expect(
    await getErrors({departDate: '2027-02-09', returnDate: '2027-02-08'}),
  ).toEqual({
    returnDate: 'Return can’t be before departure.',
  });
});

test.each(['1950-01-01', '2037-01-10'])(
  'a same-day cruise on %s is valid',
  async date => {
    expect(await getErrors({departDate: date, returnDate: date})).toEqual({});
  },
);

test.each([
  ['departDate', '1949-12-31'],
  ['returnDate', '2037-01-11'],
])('%s %s is out of range', async (name, date) => {
  expect(await getErrors({[name]: date})).toEqual({
    [name]: 'Choose a date between 1950 and 10 years from now.',
  });
});

describe.each([
  ['shipName', LIMITS.shipNameLength],
  ['line', LIMITS.lineLength],
  ['cabin', LIMITS.cabinLength],
  ['memories', LIMITS.memoriesLength],
])('%s', (name, maxLength) => {
  test('accepts its limit in emoji', async () => {
    expect(await getErrors({[name]: '🚢'.repeat(maxLength)})).toEqual({});
  });

  test('refuses one character more', async () => {
    expect(await getErrors({[name]: 'a'.repeat(maxLength + 1)})).toEqual({
      [name]: expect.stringContaining('characters or fewer'),
    });
  });
});

test('refuses more destinations than the server accepts', async () => {
  const destinations = Array(LIMITS.destinationCount + 1).fill('USMIA');

  expect(await getErrors({destinations})).toEqual({
    destinations: 'A cruise can have up to 300 destinations.',
  });
});
