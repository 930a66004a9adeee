import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/ledger/hooks';
import type { NotificationKind, NotificationResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { Touchable } from '@/shared/components/touchable';
import { formatTimestamp } from '@/shared/i18n/date-format';
import { type ColorToken, useTheme } from '@/shared/theme/theme';

import { openNotification } from '../lib/open-notification';

const KIND_STYLES: Record<NotificationKind, { icon: LucideIcon; color: ColorToken }> = {
  new_transactions: { icon: ArrowLeftRight, color: 'chartLine' },
  login_error: { icon: TriangleAlert, color: 'danger' },
  budget_warning: { icon: Gauge, color: 'warning' },
  budget_reached: { icon: Gauge, color: 'danger' },
  monthly_summary: { icon: ChartPie, color: 'success' },
  support_reply: { icon: MessageCircle, color: 'primary' },
};

interface NotificationRowProps {
  notification: NotificationResponse;
  isNew: boolean;
  isLast: boolean;
}

export function NotificationRow({ notification, isNew, isLast }: NotificationRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { kind, title, body, createdAt } = notification;
  // A newer server can send a kind that this release does not know.
  const { icon, color } = KIND_STYLES[kind] ?? KIND_STYLES.new_transactions;
  const time = formatTimestamp(createdAt);
  const labelParts = [...(isNew ? [t('notifications.inbox.unread')] : []), title, body, time];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => dispatch(openNotification(notification))}
      className="flex-row gap-3"
    >
      <View className="pt-3.5">
        <IconTile icon={icon} color={colors[color]} />
      </View>
      <View className={clsx('flex-1 gap-0.5 py-3.5', !isLast && 'border-b border-divider')}>
        <AppText variant={isNew ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="label" tone={isNew ? 'text' : 'secondary'} numberOfLines={3}>
          {body}
        </AppText>
        <View className="flex-row items-center gap-1.5 pt-0.5">
          {isNew && <View className="h-2 w-2 rounded-full bg-primary" />}
          <AppText variant="meta" tone="secondary">
            {time}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
