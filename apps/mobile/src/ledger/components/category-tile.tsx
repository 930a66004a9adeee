import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';

export const TILE_ICON_SIZE = 38;

interface CategoryTileProps {
  label: string;
  icon: ReactNode;
  /** Undefined for a tile that is a button, not an option. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One cell of a four-column grid. */
export function CategoryTile({ label, icon, isSelected, onPress }: CategoryTileProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'w-1/4 items-center gap-1 rounded-input border-[1.5px] px-0.5 py-2',
        isSelected ? 'border-primary bg-primaryTint' : 'border-transparent bg-transparent',
      )}
    >
      {icon}
      <AppText
        variant="metaStrong"
        tone={isSelected ? 'primary' : 'text'}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
