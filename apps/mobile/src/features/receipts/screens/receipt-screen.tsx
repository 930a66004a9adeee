import { CaptureStep } from '../components/capture-step';
import { ReadingStep } from '../components/reading-step';
import { ReviewStep } from '../components/review-step';
import { useReceiptScan } from '../lib/use-receipt-scan';

export function ReceiptScreen() {
  const { state, readPhoto, returnToCapture } = useReceiptScan();
  switch (state.step) {
    case 'capture':
      return <CaptureStep onPhoto={readPhoto} />;
    case 'reading':
      return <ReadingStep {...state} onCancel={returnToCapture} />;
    case 'review':
      return (
        <ReviewStep {...state} onRetry={() => readPhoto(state.photo)} onRetake={returnToCapture} />
      );
  }
}
