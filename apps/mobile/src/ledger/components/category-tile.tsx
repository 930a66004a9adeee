import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { AppText, MAX_CELL_FONT_SCALE } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';

export const TILE_ICON_SIZE = 38;

interface CategoryTileProps {
  label: string;
  icon: ReactNode;
  /** Undefined for a tile that is a button, not an option. */
  isSelected?: boolean;
  columnCount?: 3 | 4;
  onPress: () => void;
}

/** One cell of a grid, by default of four columns. */
export function CategoryTile(props: CategoryTileProps) {
  const { label, icon, isSelected, columnCount = 4, onPress } = props;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'items-center gap-1 rounded-input border-[1.5px] py-1.5',
        columnCount === 3 ? 'w-1/3' : 'w-1/4',
        isSelected ? 'border-primary bg-primaryTint' : 'border-transparent bg-transparent',
      )}
    >
      {icon}
      <AppText
        variant="metaStrong"
        tone={isSelected ? 'primary' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        className="max-w-full text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
