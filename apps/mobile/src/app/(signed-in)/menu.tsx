export { MenuScreen as default } from '@/features/menu/screens/menu-screen';
