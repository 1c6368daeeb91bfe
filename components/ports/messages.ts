import {createMessages} from '../../i18n/createMessages';

export const portMessages = createMessages('portList', {
  noMatchesBody: 'Check the spelling, or try a country.',
  noMatchesTitle: 'No ports match “{query}”',
  searchPlaceholder: 'Search ports or countries',
});
