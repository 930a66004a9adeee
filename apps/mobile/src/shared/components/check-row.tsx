import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { ListRow, type ListRowProps } from './list-row';

export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-lg border-[1.5px]',
        isChecked ? 'border-primary bg-primary' : 'border-secondary',
      )}
    >
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'value' | 'trailing' | 'isDisabled' | 'isLast'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the checkbox. */
export function CheckRow({ isChecked, onChange, trailing, ...rowProps }: CheckRowProps) {
  const toggleValue = () => {
    playSelectionHaptic();
    onChange(!isChecked);
  };
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleValue}
      hasChevron={false}
      trailing={
        <>
          {trailing}
          <CheckIndicator isChecked={isChecked} />
        </>
      }
    />
  );
}
