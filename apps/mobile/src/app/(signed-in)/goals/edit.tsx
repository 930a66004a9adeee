export { GoalFormScreen as default } from '@/features/goals/screens/goal-form-screen';
