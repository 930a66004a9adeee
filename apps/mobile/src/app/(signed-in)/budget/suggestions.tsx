export { SuggestionsScreen as default } from '@/features/budgets/screens/suggestions-screen';
