export { NewImportScreen as default } from '@/features/imports/screens/new-import-screen';
