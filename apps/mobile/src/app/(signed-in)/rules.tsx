export { RulesScreen as default } from '@/features/categories/screens/rules-screen';
