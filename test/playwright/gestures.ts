import type {Locator, Page} from '@playwright/test';

const GESTURE_STEP_COUNT = 12;

const getDragHandle = (page: Page, name: string): Locator =>
  page.getByRole('button', {name: `Reorder ${name}`, exact: true});

/** Presses `target` and moves by the offsets, leaving the button down. */
const pressAndMove = async (
  target: Locator,
  offsetX: number,
  offsetY: number,
) => {
  const {mouse} = target.page();
  await target.hover();
  const {x, y, width, height} = (await target.boundingBox())!;
  await mouse.down();
  // The preview reports a press only after the pointer has rested.
  await target.page().waitForTimeout(300);
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
    steps: GESTURE_STEP_COUNT,
  });
};

export const swipeLeft = async (target: Locator) => {
  await pressAndMove(target, -140, 0);
  await target.page().mouse.up();
};

/** `name` identifies a row of a sortable list. */
export const startRowDrag = (page: Page, name: string, offsetY: number) =>
  pressAndMove(getDragHandle(page, name), 0, offsetY);
