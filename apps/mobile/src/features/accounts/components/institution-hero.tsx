import type { ReactNode } from 'react';

import { HERO_ICON_SIZE, ScreenHero } from '@/shared/components/screen-hero';

import { InstitutionAvatar } from './institution-avatar';

interface InstitutionHeroProps {
  institutionId: string;
  name: string;
  message?: string;
  children?: ReactNode;
}

export function InstitutionHero({ institutionId, name, ...heroProps }: InstitutionHeroProps) {
  const avatar = (
    <InstitutionAvatar institutionId={institutionId} name={name} size={HERO_ICON_SIZE} />
  );
  return <ScreenHero image={avatar} title={name} {...heroProps} />;
}
