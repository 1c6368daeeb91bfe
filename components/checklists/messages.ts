import {createMessages} from '../../i18n/createMessages';

export const checklistMessages = createMessages('checklists', {
  create: 'Create checklist',
  name: 'Name',
  nameRequired: 'Give the list a name.',
  newChecklist: 'New checklist',
  progress: '{doneCount}/{totalCount}',
  progressLabel: '{title}, {doneCount} of {totalCount} done',
  template: 'Template',
  templateItemCount:
    '{count, plural, =0 {Start from scratch} other {# items to start with}}',
});

export const templateMessages = createMessages('checklists.templates', {
  packing: 'Packing',
  excursions: 'Shore excursions',
  blank: 'Blank',
});

export const packingItemMessages = createMessages('checklists.packing', {
  passport: 'Passport',
  boardingPass: 'Boarding pass and luggage tags',
  insurance: 'Travel insurance',
  medication: 'Medication',
  swimwear: 'Swimwear',
  sunCream: 'Sun cream',
  eveningOutfit: 'Evening outfit',
  walkingShoes: 'Walking shoes',
  charger: 'Phone charger',
  dayBag: 'Day bag',
});

export const excursionItemMessages = createMessages('checklists.excursions', {
  research: 'Choose what to see in each port',
  book: 'Book tours and tickets',
  allAboard: 'Note the all-aboard times',
  currency: 'Get local currency',
});
