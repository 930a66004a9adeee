export { GoalScreen as default } from '@/features/goals/screens/goal-screen';
