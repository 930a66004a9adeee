export { InstitutionsScreen as default } from '@/features/linking/screens/institutions-screen';
