export { RelinkScreen as default } from '@/features/linking/screens/relink-screen';
