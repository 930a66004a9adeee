export { ImportScreen as default } from '@/features/imports/screens/import-screen';
