import { router } from 'expo-router';

/** Closes every screen above the tabs and selects Accounts. */
export function showAccountsTab(): void {
  router.dismissTo('/accounts');
}

export function openRelink(connectionId: string): void {
  router.push(`/connections/${connectionId}/relink`);
}
