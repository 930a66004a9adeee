export { ConnectionChoiceScreen as default } from '@/features/premium/screens/connection-choice-screen';
