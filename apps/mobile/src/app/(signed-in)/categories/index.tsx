export { CategoriesScreen as default } from '@/features/categories/screens/categories-screen';
