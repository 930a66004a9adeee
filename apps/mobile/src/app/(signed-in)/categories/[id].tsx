export { CategoryScreen as default } from '@/features/categories/screens/category-screen';
