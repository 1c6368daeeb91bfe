import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('checklistsScreen', {
  emptyBody:
    'Start from a packing list, plan your shore excursions, or make your own.',
  emptyTitle: 'No checklists yet',
  standalone: 'Not tied to a cruise',
  title: 'Checklists',
});
