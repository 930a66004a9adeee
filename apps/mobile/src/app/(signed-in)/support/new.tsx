export { NewTicketScreen as default } from '@/features/support/screens/new-ticket-screen';
