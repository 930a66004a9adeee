export { AccountScreen as default } from '@/features/accounts/screens/account-screen';
