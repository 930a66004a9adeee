import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { CloseButton } from '@/shared/components/header';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Screen } from '@/shared/components/screen';
import { Skeleton } from '@/shared/components/skeleton';
import { useTheme } from '@/shared/theme/theme';

import type { Photo } from '../lib/photos';
import { PhotoFrame } from './photo-frame';

const VALUE_WIDTH_CLASSES = ['w-36', 'w-28', 'w-20', 'w-14'];

/** Has the height of the total and the four fields, so the photo keeps its size after the read. */
function FieldsSkeleton() {
  return (
    <Skeleton>
      <View className="h-[98px] items-center justify-center gap-3 pt-2">
        <View className="h-3 w-10 rounded-full bg-divider" />
        <View className="h-9 w-36 rounded-chip bg-divider" />
      </View>
      {VALUE_WIDTH_CLASSES.map((widthClass) => (
        <View
          key={widthClass}
          className="h-[54px] flex-row items-center justify-between border-b border-divider"
        >
          <View className="h-3 w-12 rounded-full bg-divider" />
          <View className={`h-3.5 rounded-full bg-divider ${widthClass}`} />
        </View>
      ))}
    </Skeleton>
  );
}

interface ReadingStepProps {
  photo: Photo;
  /** From 0 to 1. */
  uploadProgress: number;
  onCancel: () => void;
}

export function ReadingStep({ photo, uploadProgress, onCancel }: ReadingStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUploading = uploadProgress < 1;
  const status = t(isUploading ? 'receipts.uploading' : 'receipts.reading');
  return (
    <Screen
      title={t('receipts.reviewTitle')}
      left={<CloseButton />}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <PhotoFrame photo={photo}>
        <View className="grow items-center justify-center bg-scrim p-4">
          <View className="min-h-20 w-64 max-w-full justify-center gap-3 rounded-input bg-surface p-4">
            <AppText aria-live="polite" variant="labelStrong" className="text-center">
              {status}
            </AppText>
            <View className="h-5 justify-center">
              {isUploading ? (
                <ProgressBar label={status} progress={uploadProgress} />
              ) : (
                <ActivityIndicator aria-hidden color={colors.primary} />
              )}
            </View>
          </View>
        </View>
      </PhotoFrame>
      <FieldsSkeleton />
    </Screen>
  );
}
