import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('search', {
  hintBody:
    'Type at least two letters to search {shipCount, plural, one {# cruise ship} other {# cruise ships}} by name.',
  hintTitle: 'Find any ship',
  noMatchesBody: 'Check the spelling, or try part of the name.',
  noMatchesTitle: 'No ships match “{query}”',
  pickerTitle: 'Choose a ship',
  placeholder: 'Search ships',
  useTypedName: 'Use “{name}”',
  useTypedNameHint: 'For a ship that isn’t listed',
});
