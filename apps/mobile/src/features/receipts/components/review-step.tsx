import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';
import type { ReceiptResponse } from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { CloseButton } from '@/shared/components/header';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { Touchable } from '@/shared/components/touchable';

import type { Photo } from '../lib/photos';
import { useReceiptForm } from '../lib/use-receipt-form';
import { DetailFields } from './detail-fields';
import { PhotoFrame } from './photo-frame';
import { PhotoSheet } from './photo-sheet';
import { TotalField } from './total-field';

const REFUSED_PHOTO_STATUSES: ApiError['status'][] = [413, 422];

interface ReviewStepProps {
  photo: Photo;
  receipt: ReceiptResponse;
  error?: ApiError;
  onRetry: () => void;
  onRetake: () => void;
}

function FailureBanner({ receipt, error, onRetry, onRetake }: ReviewStepProps) {
  const { t } = useTranslation();
  if (receipt.totalJpy !== null || receipt.date !== null) return null;
  const canRetry = error && !REFUSED_PHOTO_STATUSES.includes(error.status);
  return (
    <Banner
      tone={error ? 'danger' : 'warning'}
      message={error ? getErrorMessage(error) : t('receipts.unreadable')}
      action={
        canRetry
          ? { label: t('receipts.retry'), onPress: onRetry }
          : { label: t('receipts.retake'), onPress: onRetake }
      }
      className="mb-3"
    />
  );
}

export function ReviewStep(props: ReviewStepProps) {
  const { photo, receipt, onRetake } = props;
  const { t } = useTranslation();
  const form = useReceiptForm(receipt);
  const [openSheet, setOpenSheet] = useState<'photo' | 'retake' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const requestRetake = () => (form.isDirty ? setOpenSheet('retake') : onRetake());
  return (
    <Screen
      title={t('receipts.reviewTitle')}
      left={<CloseButton />}
      right={
        <IconButton
          icon={RotateCcw}
          size={22}
          label={t('receipts.retake')}
          onPress={requestRetake}
        />
      }
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      {/* Hidden after an edit, because its retry and retake would discard the edit. */}
      {!form.isDirty && <FailureBanner {...props} />}
      <PhotoFrame photo={photo}>
        <Touchable
          aria-label={t('receipts.openPhoto')}
          onPress={() => setOpenSheet('photo')}
          className="grow items-end justify-end p-3"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-scrim">
            <Maximize2 size={16} color="white" />
          </View>
        </Touchable>
      </PhotoFrame>
      <TotalField form={form} />
      <DetailFields form={form} />
      <DiscardGuard hasInput={form.isDirty} isSaved={form.isSaved} />
      {openSheet === 'photo' && <PhotoSheet photo={photo} onClose={closeSheet} />}
      {openSheet === 'retake' && (
        <ConfirmSheet
          isDestructive
          title={t('common.discardTitle')}
          confirmLabel={t('receipts.discardAndRetake')}
          onConfirm={onRetake}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
