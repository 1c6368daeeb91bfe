import {createMessages} from '../i18n/createMessages';
import {intl} from '../i18n/intl';
import type {Tab} from '../services/navigator';

const messages = createMessages('tabs', {
  Home: 'Home',
  Map: 'Map',
  Ports: 'Ports',
  MyCruises: 'My Cruises',
  More: 'More',
});

const TABS: Omit<Tab, 'label'>[] = [
  {name: 'Home', icon: 'house'},
  {name: 'Map', icon: 'map'},
  {name: 'Ports', icon: 'anchor'},
  {name: 'MyCruises', icon: 'ship'},
  {name: 'More', icon: 'ellipsis'},
];

export const getTabs = (): Tab[] =>
  TABS.map(tab => ({...tab, label: intl.formatMessage(messages[tab.name])}));
