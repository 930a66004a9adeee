import { useWindowDimensions } from 'react-native';

import { formatDigits, MINUS_SIGN } from '@/shared/lib/money';

import { AppText, type TextTone } from './app-text';

const DIGIT_WIDTH_RATIO = 0.62;
const SCREEN_PADDING = 40;

interface HeroAmountProps {
  amountJpy: number;
  hasPlusSign?: boolean;
  tone?: TextTone;
  maxFontSize?: number;
  /** The available width. Defaults to that of the screen's content. */
  maxWidth?: number;
}

/** A screen's main figure. It shrinks to stay on one line. */
export function HeroAmount(props: HeroAmountProps) {
  const { amountJpy, hasPlusSign, tone, maxFontSize = 40 } = props;
  const window = useWindowDimensions();
  const positiveSign = hasPlusSign && amountJpy > 0 ? '+' : '';
  const sign = amountJpy < 0 ? MINUS_SIGN : positiveSign;
  const digits = formatDigits(amountJpy);
  const maxWidth = props.maxWidth ?? window.width - SCREEN_PADDING;
  const fittingSize = maxWidth / ((sign.length + digits.length + 1) * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(maxFontSize, Math.floor(fittingSize));
  const lineHeight = Math.round(maxFontSize * 1.2);
  const textProps = { variant: 'title', tone, allowFontScaling: false } as const;
  return (
    <AppText {...textProps} numberOfLines={1} style={{ fontSize, lineHeight }}>
      {sign}
      <AppText {...textProps} style={{ fontSize: fontSize * 0.65, lineHeight }}>
        ¥
      </AppText>
      {digits}
    </AppText>
  );
}
