export { NewAccountScreen as default } from '@/features/accounts/screens/new-account-screen';
