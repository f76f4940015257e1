import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { fromRoot } from '../../scripts/paths.js';
import { shown } from '../support/browser.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const nextPaint = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

async function save(page, name) {
  await nextPaint(page);
  await page.screenshot({ path: fromRoot('screens', `${name}.png`), caret: 'hide' });
}

async function checkAccess(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_A_AND_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
}

/** Saves what the page shows in the dark, in the light and on the smallest phone, and checks it with axe. */
export async function capture(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await save(page, `${name}.${colorScheme}`);
    await checkAccess(page, `${name} (${colorScheme})`);
  }
  const usual = page.viewportSize();
  await page.setViewportSize({ width: 320, height: usual.height });
  await save(page, `${name}.narrow`);
  await page.setViewportSize(usual);
}

/** Captures into `area` once the page shows `text` and has finished loading. */
export const capturerFor = (area) => async (page, text, name) => {
  await expect(shown(page, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  await capture(page, `${area}/${name}`);
};
