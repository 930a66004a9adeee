import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Totals } from '@/ledger/totals';
import { AppText } from '@/shared/components/app-text';
import { formatSignedYen, formatYen } from '@/shared/lib/money';

/** The approximate width of one character at the larger size. */
const CHARACTER_WIDTH = 11;

export function TotalsSummary({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const figures = [
    { label: t('ledger.kinds.income'), text: formatYen(totals.incomeJpy), tone: 'success' },
    { label: t('ledger.kinds.expense'), text: formatYen(totals.spendingJpy), tone: 'text' },
    { label: t('ledger.net'), text: formatSignedYen(totals.netJpy), tone: 'text' },
  ] as const;
  const characterCount = figures.reduce((count, { text }) => count + text.length + 2, 0);
  const variant = characterCount * CHARACTER_WIDTH * fontScale > width ? 'labelStrong' : 'section';
  return (
    <View className="flex-row flex-wrap justify-around gap-x-2 pb-2">
      {figures.map(({ label, text, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${text}`}
          className="min-w-[20%] items-center"
        >
          <AppText variant="meta" tone="secondary">
            {label}
          </AppText>
          <AppText variant={variant} tone={tone}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
