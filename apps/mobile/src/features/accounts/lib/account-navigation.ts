import { router } from 'expo-router';

import { openTab } from '@/shared/lib/navigation';

export function showAccountsTab(): void {
  openTab('/accounts');
}

export function openRelink(connectionId: string): void {
  router.push(`/connections/${connectionId}/relink`);
}
