export { GroupsScreen as default } from '@/features/groups/screens/groups-screen';
