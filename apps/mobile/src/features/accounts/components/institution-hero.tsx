import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';

import { InstitutionAvatar } from './institution-avatar';

interface InstitutionHeroProps {
  institutionId: string;
  name: string;
  children?: ReactNode;
}

export function InstitutionHero({ institutionId, name, children }: InstitutionHeroProps) {
  return (
    <View className="items-center gap-2 pb-5 pt-3">
      <InstitutionAvatar institutionId={institutionId} name={name} size={64} />
      <AppText variant="header" className="mt-1 text-center">
        {name}
      </AppText>
      {children}
    </View>
  );
}
