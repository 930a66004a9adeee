export { ChangePasswordScreen as default } from '@/features/settings/screens/change-password-screen';
