import { router } from 'expo-router';

export function openCategorySpending(categoryId: string, month: string): void {
  router.push({ pathname: '/spending/[categoryId]', params: { categoryId, month } });
}
