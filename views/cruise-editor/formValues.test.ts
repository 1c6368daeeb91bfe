import {createCruiseFields} from '../../test/fakes/cruises';
import {
  convertToFields,
  createFormValues,
  getChangedFields,
  linkTypedShip,
} from './formValues';

const fields = createCruiseFields({destinations: ['USJNU']});

test('blank optional texts become null', () => {
  const values = createFormValues({...fields, line: ' ', cabin: ''});

  expect(convertToFields(values)).toMatchObject({line: null, cabin: null});
});

describe('getChangedFields', () => {
  test('leaves out fields with equal values', () => {
    const edited = {...fields, destinations: ['USJNU'], cabin: '8042'};

    expect(getChangedFields(fields, edited)).toEqual({cabin: '8042'});
  });

  test('includes both dates when one changed', () => {
    const edited = {...fields, returnDate: '2027-07-12'};

    expect(getChangedFields(fields, edited)).toEqual({
      departDate: fields.departDate,
      returnDate: '2027-07-12',
    });
  });
});

describe('linkTypedShip', () => {
  const noordam = {id: '9230115', name: 'Noordam', line: 'Holland America'};

  test('links a name regardless of case and fills the line', () => {
    expect(
      linkTypedShip({...fields, shipName: 'noordam'}, [noordam]),
    ).toMatchObject({
      shipId: noordam.id,
      shipName: 'Noordam',
      line: 'Holland America',
    });
  });

  test('keeps a typed line', () => {
    expect(linkTypedShip({...fields, line: 'HAL'}, [noordam]).line).toBe('HAL');
  });

  test('does not link a name that two ships share', () => {
    expect(
      linkTypedShip(fields, [noordam, {...noordam, id: '8027298'}]),
    ).toEqual(fields);
  });
});
