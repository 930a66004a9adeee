import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { formatTimestamp } from '@/shared/i18n/date-format';
import { useTheme } from '@/shared/theme/theme';

function Notice({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      className="mx-5 mb-2 flex-row items-center justify-center gap-1.5 rounded-full bg-muted px-3 py-1.5"
    >
      <Icon size={14} color={colors.secondary} />
      <AppText variant="meta" tone="secondary" className="shrink">
        {text}
      </AppText>
    </View>
  );
}

export function SyncNotice() {
  const { t } = useTranslation();
  const status = useAppSelector((state) => state.status);
  const lastSyncedAt = useAppSelector((state) => state.cache.lastSyncedAt);
  const time = lastSyncedAt && formatTimestamp(lastSyncedAt);
  if (status.isOffline) {
    const text = time ? t('shell.offlineSince', { time }) : t('shell.offline');
    return <Notice icon={CloudOff} text={text} />;
  }
  if (status.hasCacheWriteFailed) return <Notice icon={HardDrive} text={t('shell.storageFull')} />;
  if (status.syncProgress !== null) {
    const percent = Math.round(status.syncProgress * 100);
    return <Notice icon={CloudDownload} text={t('shell.syncing', { percent })} />;
  }
  if (status.syncError && status.syncError.code !== 'offline' && time) {
    return <Notice icon={CloudAlert} text={t('shell.syncFailed', { time })} />;
  }
  return null;
}
