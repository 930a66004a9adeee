export { MonthStartScreen as default } from '@/features/settings/screens/month-start-screen';
