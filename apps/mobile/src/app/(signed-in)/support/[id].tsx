export { TicketScreen as default } from '@/features/support/screens/ticket-screen';
