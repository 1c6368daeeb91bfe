import {shallowEqual} from 'react-redux';
import type {Ship} from '../../api/generated';
import {normalizeText} from '../../helpers/normalizeText';
import type {CruiseFields} from '../../store/cruises';

/** An empty text or date is `''`. */
export type CruiseFormValues = CruiseFields & {line: string; cabin: string};

/** Fields that are valid only in combination, so a change to one saves all. */
const FIELD_GROUPS: (keyof CruiseFields)[][] = [
  ['shipId', 'shipName'],
  ['line'],
  ['departDate', 'returnDate'],
  ['embarkPortId'],
  ['destinations'],
  ['cabin'],
  ['memories'],
];

export const createFormValues = (
  fields: Partial<CruiseFields>,
): CruiseFormValues => ({
  shipId: fields.shipId ?? null,
  shipName: fields.shipName ?? '',
  line: fields.line ?? '',
  departDate: fields.departDate ?? '',
  returnDate: fields.returnDate ?? '',
  embarkPortId: fields.embarkPortId ?? null,
  destinations: fields.destinations ?? [],
  cabin: fields.cabin ?? '',
  memories: fields.memories ?? '',
});

export const convertToFields = (values: CruiseFormValues): CruiseFields => ({
  ...values,
  shipName: values.shipName.trim(),
  line: values.line.trim() || null,
  cabin: values.cabin.trim() || null,
});

/** Leaves out unchanged fields, which another device may have edited since the form opened. */
export const getChangedFields = (
  initialFields: CruiseFields,
  fields: CruiseFields,
): Partial<CruiseFields> =>
  Object.fromEntries(
    FIELD_GROUPS.filter(group =>
      group.some(name => !shallowEqual(initialFields[name], fields[name])),
    )
      .flat()
      .map(name => [name, fields[name]]),
  );

/** Links a typed name to the only ship of that name, so that the cruise gets live positions. */
export const linkTypedShip = (
  fields: CruiseFields,
  ships: Pick<Ship, 'id' | 'name' | 'line'>[],
): CruiseFields => {
  const typedName = normalizeText(fields.shipName);
  const [ship, ...namesakes] = ships.filter(
    ({name}) => normalizeText(name) === typedName,
  );
  return fields.shipId === null && ship && namesakes.length === 0
    ? {
        ...fields,
        shipId: ship.id,
        shipName: ship.name,
        line: fields.line ?? ship.line,
      }
    : fields;
};
