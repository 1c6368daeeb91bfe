import {countCodePoints} from '../helpers/codePoints';
import openApi from '../server/openapi.json';
import {LIMITS} from './limits';

test('the limits equal those in the OpenAPI file', () => {
  const {Cruise, Checklist, ChecklistItem} = openApi.components.schemas;

  expect(LIMITS).toEqual({
    shipNameLength: Cruise.properties.shipName.maxLength,
    lineLength: Cruise.properties.line.anyOf[0]?.maxLength,
    cabinLength: Cruise.properties.cabin.anyOf[0]?.maxLength,
    memoriesLength: Cruise.properties.memories.maxLength,
    destinationCount: Cruise.properties.destinations.maxItems,
    checklistTitleLength: Checklist.properties.title.maxLength,
    checklistItemTextLength: ChecklistItem.properties.text.maxLength,
  });
});

test('an emoji counts as one code point, as on the server', () => {
  expect(countCodePoints('a🚢')).toBe(2);
});
