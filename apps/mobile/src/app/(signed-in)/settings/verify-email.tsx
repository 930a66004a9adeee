export { VerifyEmailScreen as default } from '@/features/settings/screens/verify-email-screen';
