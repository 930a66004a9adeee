import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TicketMessageResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { formatTimestamp } from '@/shared/i18n/date-format';

export function MessageBubble({ message }: { message: TicketMessageResponse }) {
  const { t } = useTranslation();
  const { isFromStaff, body, createdAt } = message;
  return (
    <View className={clsx('gap-1', isFromStaff ? 'items-start' : 'items-end')}>
      <AppText variant="meta" tone="secondary">
        {t(isFromStaff ? 'support.staff' : 'support.you')}
        {t('common.separator')}
        {formatTimestamp(createdAt)}
      </AppText>
      <View
        className={clsx(
          'max-w-[88%] rounded-input px-4 py-3',
          isFromStaff
            ? 'rounded-tl-md border border-divider bg-surface'
            : 'rounded-tr-md bg-primaryTint',
        )}
      >
        <AppText selectable>{body}</AppText>
      </View>
    </View>
  );
}
