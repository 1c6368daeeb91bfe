import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('favourites', {
  title: 'Favourites',
  ships: 'Ships',
  ports: 'Ports',
  speedToDestination: '{speed} kn · to {destination}',
  remove: 'Remove',
  removed: '{name} removed',
  hint: 'Drag to reorder. Swipe left to remove.',
  emptyTitle: 'No favourite {kind, select, ship {ships} other {ports}} yet',
  emptyBody:
    'Tap the star on {kind, select, ship {a ship to follow it here and on Home} other {a port to find it here}}.',
  findShip: 'Find a ship',
  browsePorts: 'Browse ports',
  unlistedName: '{kind, select, ship {Unlisted ship} other {Unlisted port}}',
  unlistedDetail: 'No details right now',
});
