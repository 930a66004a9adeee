export { TransactionsScreen as default } from '@/features/transactions/screens/transactions-screen';
