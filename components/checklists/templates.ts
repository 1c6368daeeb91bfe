import type {LucideIcon} from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Luggage from 'lucide-react-native/icons/luggage';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type {MessageDescriptor} from 'react-intl';
import type {ChecklistTemplate} from '../../store/checklists';
import {excursionItemMessages, packingItemMessages} from './messages';

export const TEMPLATES: Record<
  ChecklistTemplate,
  {icon: LucideIcon; items: MessageDescriptor[]}
> = {
  packing: {icon: Luggage, items: Object.values(packingItemMessages)},
  excursions: {icon: TreePalm, items: Object.values(excursionItemMessages)},
  blank: {icon: ListChecks, items: []},
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as ChecklistTemplate[];
