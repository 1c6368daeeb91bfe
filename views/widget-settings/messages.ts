import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('widgetSettings', {
  title: 'Widget',
  preview: '{style} widget: {text}',
  style: 'Style',
  classic: 'Classic',
  ocean: 'Ocean',
  minimal: 'Minimal',
  target: 'Count down to',
  nextCruise: 'Next upcoming cruise',
  nextCruiseHint: 'Moves on by itself',
  addCruise: 'Add your next cruise',
  instructions:
    'To add it, touch and hold your home screen, then choose Wakeline.',
});
