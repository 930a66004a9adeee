import { Screen } from '@/shared/components/screen';

export function AnalysisScreen() {
  return <Screen title="analysis">{null}</Screen>;
}
