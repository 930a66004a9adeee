export { CopyLinksScreen as default } from '@/features/copy-links/screens/copy-links-screen';
