export { SupportScreen as default } from '@/features/support/screens/support-screen';
