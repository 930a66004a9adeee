export { LinkScreen as default } from '@/features/linking/screens/link-screen';
