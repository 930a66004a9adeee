import { AxeBuilder } from '@axe-core/playwright';

import { expect, openApp, test } from '../support/fixtures';
import { showScreen, waitForApp } from './navigation';
import { listSignedInPaths, SIGNED_OUT_PATHS } from './routes';
import { logInSeedUser } from './users';

// The rules that apply to a phone: every control has a name and a state, and text has contrast.
const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

async function listViolations(page, paths) {
  await waitForApp(page);
  const violations = [];
  for (const path of paths) {
    await showScreen(page, path);
    const results = await new AxeBuilder({ page }).setLegacyMode().withRules(RULES).analyze();
    for (const { id, nodes } of results.violations) {
      violations.push(
        ...nodes.map(({ html, failureSummary }) => ({ path, id, html, failureSummary })),
      );
    }
  }
  return violations;
}

test.slow();

test('signed-out screens have labels and contrast', async ({ page }) => {
  await page.goto('/');

  expect(await listViolations(page, SIGNED_OUT_PATHS)).toEqual([]);
});

for (const [plan, colorScheme] of [
  ['free', 'light'],
  ['premium', 'dark'],
]) {
  test(`${plan} screens in ${colorScheme} have labels and contrast`, async ({ page }) => {
    const user = await logInSeedUser(plan);
    await page.emulateMedia({ colorScheme });
    await openApp(page, user);

    expect(await listViolations(page, await listSignedInPaths(user))).toEqual([]);
  });
}
