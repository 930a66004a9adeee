export { CategorySpendingScreen as default } from '@/features/analysis/screens/category-spending-screen';
