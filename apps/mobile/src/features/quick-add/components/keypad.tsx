import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, MAX_CELL_FONT_SCALE } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { isOperator } from '../lib/calculator';

const KEY_ROWS = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['00', '0', 'backspace', '+'],
];
const COMPACT_WINDOW_HEIGHT = 740;

interface KeypadProps {
  onKeyPress: (key: string) => void;
  /** A long press on backspace. */
  onClear: () => void;
}

export function Keypad({ onKeyPress, onClear }: KeypadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const pressKey = (key: string) => {
    playSelectionHaptic();
    onKeyPress(key);
  };
  return (
    <View className="gap-1.5">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className="flex-row gap-1.5">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={isOperator(key) || key === 'backspace' ? t(`quickAdd.keys.${key}`) : key}
              onPress={() => pressKey(key)}
              onLongPress={key === 'backspace' ? onClear : undefined}
              className={clsx(
                'flex-1 items-center justify-center rounded-2xl',
                isCompact ? 'h-11' : 'h-14',
                isOperator(key) ? 'bg-muted' : 'bg-surface',
              )}
            >
              {key === 'backspace' ? (
                <Delete size={24} color={colors.text} />
              ) : (
                <AppText
                  variant="title"
                  tone={isOperator(key) ? 'primary' : 'text'}
                  maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                  style={{ fontWeight: '600' }}
                >
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
