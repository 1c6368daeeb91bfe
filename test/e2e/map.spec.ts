import type {Page} from '@playwright/test';
import {pressButton} from '../playwright/app';
import {stubFleet} from '../playwright/caribbeanFleet';
import {expect, test} from '../playwright/fixtures';
import {openMap} from '../playwright/ships';

const dragVertically = async (
  page: Page,
  x: number,
  fromY: number,
  distance: number,
) => {
  await page.mouse.move(x, fromY);
  await page.mouse.down();
  await page.mouse.move(x, fromY + distance, {steps: 12});
  await page.mouse.up();
};

const dragShipSheet = async (page: Page, distance: number) => {
  await pressButton(page, /^Icon of the Seas/);
  const title = page.getByRole('heading', {name: 'Icon of the Seas'});
  // Hovering waits for the sheet's opening animation to end.
  await title.hover();
  const {x, y} = (await title.boundingBox())!;
  await dragVertically(page, x + 10, y + 10, distance);
};

test.beforeEach(async ({page}) => {
  await stubFleet(page);
  await openMap(page);
});

test('dragging the ship sheet up shows the whole Ship Detail', async ({
  page,
}) => {
  await dragShipSheet(page, -450);
  await expect(
    page.getByRole('button', {name: 'Add to My Cruises'}),
  ).toBeInViewport();
});

test('dragging the ship sheet down closes it', async ({page}) => {
  await dragShipSheet(page, 180);
  await expect(page.getByRole('button', {name: 'View ship'})).toHaveCount(0);
});

test('a tap on a cluster zooms in to its ships', async ({page}) => {
  await pressButton(page, '3 ships. Zoom in');
  await expect(
    page.getByRole('button', {name: /^Disney Wish/}),
  ).toBeInViewport();
});

test('dragging the map moves its markers', async ({page}) => {
  const marker = page.getByRole('button', {name: /^Icon of the Seas/});
  await marker.hover();
  const {y} = (await marker.boundingBox())!;
  await dragVertically(page, 8, 400, -100);
  await expect
    .poll(async () => (await marker.boundingBox())?.y)
    .toBeCloseTo(y - 100, 0);
});
