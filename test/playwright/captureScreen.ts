import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';

const ANIMATION_DURATION_MS = 500;

const waitForMaps = (page: Page) =>
  expect(page.locator('[role=group][aria-busy=true]')).toHaveCount(0);

const findAccessibilityViolations = async (page: Page): Promise<string[]> => {
  const {violations} = await new AxeBuilder({page})
    // Webcam pages belong to other sites.
    .options({iframes: false})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`,
    ),
  );
};

/** Saves the screen in light and dark to out/screenshots, and checks its accessibility in both. */
export const captureScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  const project = test.info().project.name;
  if (project === 'large-text') {
    // Text inside a picture, such as the widget preview, does not scale on a phone.
    await page.addStyleTag({
      content:
        'body {text-size-adjust: 200%} [role=img] {text-size-adjust: 100%}',
    });
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await waitForMaps(page);
    await page.screenshot({
      path: `out/screenshots/${project}/${name}-${colorScheme}.png`,
    });
    expect
      .soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
};
