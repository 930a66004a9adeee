export { QuickAddScreen as default } from '@/features/quick-add/screens/quick-add-screen';
