import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';

import { FreeAnalysis } from '../components/free-analysis';
import { PremiumAnalysis } from '../components/premium-analysis';

export function AnalysisScreen() {
  return useAppSelector(selectIsPremium) ? <PremiumAnalysis /> : <FreeAnalysis />;
}
