import {createMessages} from '../../i18n/createMessages';

export const shipMessages = createMessages('ships', {
  age: '{count, plural, =0 {just now} other {{unit, select, minute {{count} min} hour {{count} h} year {{count, plural, one {# year} other {# years}}} other {{count, plural, one {# day} other {# days}}}} ago}}',
  anchoredOff: 'Anchored off {port}',
  distance: '{distance} nm',
  dockedIn: 'Docked in {port}',
  eta: 'ETA {time} {zone}',
  lastSeen: 'Last seen {age}',
  noPosition: 'No position yet',
  portZone: 'local',
  positionsFrom:
    '{isOffline, select, true {You’re offline.} other {Can’t update right now.}} Showing positions from {time}.',
  statusAtSpeed: '{status} · {speed} kn',
  toDestination: 'To {destination}',
  updated: 'updated {age}',
  userZone: 'your time',
});

export const statusMessages = createMessages('ships.status', {
  anchored: 'Anchored',
  docked: 'Docked',
  underway: 'Underway',
  unknown: 'Unknown',
});

export const directionMessages = createMessages('ships.direction', {
  direction:
    '{point, select, N {north} NE {north-east} E {east} SE {south-east} S {south} SW {south-west} W {west} other {north-west}}',
});
