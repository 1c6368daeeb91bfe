// On a phone a swipe cancels the press that it started on. A browser still sends the click.
const MAX_TAP_DISTANCE = 10;

let pressStart = {x: 0, y: 0};

window.addEventListener(
  'pointerdown',
  ({x, y}) => {
    pressStart = {x, y};
  },
  {capture: true},
);

window.addEventListener(
  'click',
  event => {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.x - pressStart.x, event.y - pressStart.y);
    if (isFromPointer && distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  },
  {capture: true},
);
