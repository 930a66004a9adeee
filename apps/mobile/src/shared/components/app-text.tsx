import { clsx } from 'clsx';
import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-[24px] leading-[32px] font-extrabold',
  amount: 'text-[20px] leading-[28px] font-extrabold',
  header: 'text-[18px] leading-[24px] font-bold',
  section: 'text-[17px] leading-[24px] font-bold',
  body: 'text-[15px] leading-[22px]',
  bodyStrong: 'text-[15px] leading-[22px] font-semibold',
  label: 'text-[13px] leading-[18px]',
  labelStrong: 'text-[13px] leading-[18px] font-semibold',
  meta: 'text-[12px] leading-[16px]',
  metaStrong: 'text-[12px] leading-[16px] font-semibold',
  caption: 'text-[10px] leading-[14px] font-semibold',
};

const TONE_CLASSES = {
  text: 'text-text',
  secondary: 'text-secondary',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
};

// NativeWind renders a component twice whenever its `style` is a new object.
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export const MAX_FONT_SCALE = 1.5;
/** For a label in a cell of fixed width: a tab, a segment, a tile or a key. */
export const MAX_CELL_FONT_SCALE = 1.15;

export type TextTone = keyof typeof TONE_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', tone = 'text', className, style, ...textProps } = props;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native's default turns off the iOS rule against a last line of one short word.
      lineBreakStrategyIOS="standard"
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={style ? [TABULAR_STYLE, style] : TABULAR_STYLE}
      {...textProps}
    />
  );
}
