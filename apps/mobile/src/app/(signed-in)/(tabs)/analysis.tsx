export { AnalysisScreen as default } from '@/features/analysis/screens/analysis-screen';
