import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('ports', {
  allPorts: 'All ports',
  allRegions: 'All',
  browsePorts: 'Browse ports',
  favourites: 'Favourites',
  inPort: '{count} in port',
  noFavouritesBody: 'Tap the star beside a port to keep it here.',
  noFavouritesTitle: 'No favourite ports yet',
  noneInRegionBody: 'Choose another region to see more.',
  noneInRegionTitle:
    'No {segment, select, favourites {favourites} other {ports}} in {region}',
  regions: 'Cruise region',
  searchAllPorts: 'Search all ports',
  segments: 'Ports to show',
  showAllRegions: 'Show all regions',
  title: 'Ports',
});
