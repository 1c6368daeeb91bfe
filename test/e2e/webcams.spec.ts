import {launchApp, pressButton} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openPort} from '../playwright/ports';

test.beforeEach(async ({page}) => {
  await launchApp(page);
  await openPort(page, 'Cozumel');
});

test('an HLS webcam plays', async ({page}) => {
  await pressButton(page, 'Cruise pier webcam');

  const countDecodedFrames = () =>
    page
      .locator('video')
      .evaluate(
        (video: HTMLVideoElement) =>
          video.getVideoPlaybackQuality().totalVideoFrames,
      );
  // A segment has 60 frames.
  await expect.poll(countDecodedFrames).toBeGreaterThan(90);
});

test('an image webcam loads a new picture after its refresh interval', async ({
  page,
}) => {
  await pressButton(page, 'Waterfront webcam');

  const image = page.frameLocator('iframe').locator('img');
  await expect(image).toHaveAttribute('src', /still\.jpg\?_=\d+/);
});

test('an image webcam whose picture fails is offline', async ({page}) => {
  await page.route('**/still.jpg*', route => route.abort());

  await pressButton(page, 'Waterfront webcam');

  await expect(page.getByText('Camera offline')).toBeVisible();
});

test('a page webcam shows its page', async ({page}) => {
  await pressButton(page, 'Harbour entrance webcam');

  await expect(
    page.frameLocator('iframe').getByAltText('A ship at anchor'),
  ).toBeVisible();
});
