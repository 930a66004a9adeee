export { SignedInLayout as default } from '@/features/shell/layouts/signed-in-layout';

// A link to any signed-in screen opens it above the tabs, so that back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
