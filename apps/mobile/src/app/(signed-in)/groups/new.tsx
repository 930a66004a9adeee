export { NewGroupScreen as default } from '@/features/groups/screens/group-form-screens';
