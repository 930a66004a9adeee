import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { SCREEN_PADDING } from '@/shared/components/screen';
import { Sheet } from '@/shared/components/sheet';

import type { Photo } from '../lib/photos';

const ZOOM_SCALE = 2;

export function PhotoSheet({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const frameWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const width = isZoomed ? frameWidth * ZOOM_SCALE : frameWidth;
  const centerPhoto = () =>
    scrollView.current?.scrollTo({ x: (width - frameWidth) / 2, animated: false });
  const zoomButton = (
    <Button
      variant="secondary"
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={t(isZoomed ? 'receipts.zoomOut' : 'receipts.zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );
  return (
    <Sheet title={t('receipts.photo')} onClose={onClose} footer={zoomButton}>
      <View className="overflow-hidden rounded-chip">
        <ScrollView ref={scrollView} horizontal onContentSizeChange={centerPhoto}>
          <Image
            alt={t('receipts.photo')}
            source={{ uri: photo.uri }}
            style={{ width, aspectRatio: photo.width / photo.height }}
          />
        </ScrollView>
      </View>
    </Sheet>
  );
}
