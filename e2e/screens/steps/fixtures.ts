import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/shared/i18n/i18n';

import { test as base } from '../../support/fixtures';
import { saveScreenshot } from '../capture';

type Role = Parameters<Page['getByRole']>[0];

/** Covers the slide of a sheet and the fade of a toast. */
const SETTLE_FRAME_COUNT = 30;

interface StepFixtures {
  /** The app's text in the project's language. */
  t: TFunction;
  /** Taps the topmost control whose accessible name contains `name`. */
  tapControl: (name: string | RegExp, role?: Role) => Promise<void>;
  captureStep: (name: string) => Promise<void>;
}

export const test = base.extend<StepFixtures>({
  t: ({ locale }, use) => use(i18n.getFixedT(locale === 'ja-JP' ? 'ja' : 'en')),
  tapControl: ({ page }, use) =>
    use((name, role = 'button') => page.getByRole(role, { name }).last().click()),
  captureStep: ({ page }, use) =>
    use(async (name) => {
      await page.evaluate(async (frameCount) => {
        for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
      }, SETTLE_FRAME_COUNT);
      await saveScreenshot(page, 'steps', name);
    }),
});
