export { ImportHistoryScreen as default } from '@/features/imports/screens/import-history-screen';
