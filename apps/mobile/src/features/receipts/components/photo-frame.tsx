import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Photo } from '../lib/photos';

/** The photo above the fields. It takes the height that the fields leave. */
export function PhotoFrame({ photo, children }: { photo: Photo; children: ReactNode }) {
  return (
    <View className="min-h-32 grow overflow-hidden rounded-card bg-muted">
      <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
