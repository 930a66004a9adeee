export { InboxScreen as default } from '@/features/notifications/screens/inbox-screen';
