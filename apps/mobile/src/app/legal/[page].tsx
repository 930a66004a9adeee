export { LegalScreen as default } from '@/features/legal/screens/legal-screen';
