export { ChangeEmailScreen as default } from '@/features/settings/screens/change-email-screen';
