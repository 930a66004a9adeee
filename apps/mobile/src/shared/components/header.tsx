import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/shared/lib/navigation';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

export interface HeaderProps {
  /** A string is the screen's heading; any other node replaces it. */
  title?: ReactNode;
  /** Defaults to the back button. Pass null for none. */
  left?: ReactNode;
  right?: ReactNode;
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress} />;
}

export function CloseButton({ onPress = goBack }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('common.close')} onPress={onPress} />;
}

export function Header({ title, left = <BackButton />, right }: HeaderProps) {
  // Both sides grow equally from zero, which centers the title unless space runs out.
  const sideClasses = 'min-w-11 grow basis-0 flex-row items-center';
  return (
    <View className="h-14 flex-row items-center px-2.5">
      <View className={sideClasses}>{left}</View>
      <View className="shrink items-center">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="header" numberOfLines={1} className="max-w-full">
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View className={`${sideClasses} justify-end`}>{right}</View>
    </View>
  );
}
