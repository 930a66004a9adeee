export { BudgetScreen as default } from '@/features/budgets/screens/budget-screen';
