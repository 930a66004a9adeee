export { ConnectionScreen as default } from '@/features/accounts/screens/connection-screen';
