export { ExportScreen as default } from '@/features/settings/screens/export-screen';
