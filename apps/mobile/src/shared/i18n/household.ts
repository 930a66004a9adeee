import type { AgeBand } from '@/shared/api/generated';

import { i18n } from './i18n';

export const HOUSEHOLD_SIZES = [1, 2, 3, 4, 5, 6];
export const AGE_BANDS: AgeBand[] = ['under_30', '30s', '40s', '50s', '60s', '70_plus'];

export function formatHouseholdSize(count: number): string {
  return i18n.t(
    count === HOUSEHOLD_SIZES.at(-1) ? 'settings.profile.peopleOrMore' : 'settings.profile.people',
    {
      count,
    },
  );
}

export function formatAgeBand(ageBand: AgeBand): string {
  return i18n.t(`settings.profile.ageBands.${ageBand}`);
}
