export { UncategorizedScreen as default } from '@/features/categories/screens/uncategorized-screen';
