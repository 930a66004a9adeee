import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import type { ImportDraft } from '../lib/use-import-draft';
import { LEDGER_APP_STYLE } from './format-icon';
import { StatementIllustration } from './statement-illustration';

const SOURCES = [
  { title: 'deposit', names: 'depositNames', style: ACCOUNT_TYPE_STYLES.deposit },
  { title: 'card', names: 'cardNames', style: ACCOUNT_TYPE_STYLES.card },
  { title: 'emoney', names: 'emoneyNames', style: ACCOUNT_TYPE_STYLES.emoney },
  { title: 'apps', names: 'appNames', style: LEDGER_APP_STYLE },
] as const;

export function PickStep({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { errorMessage, isPending } = draft;
  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isOffline && !errorMessage && (
        <Banner tone="warning" message={t('imports.needsConnection')} />
      )}
      <Button
        icon={FileUp}
        label={t(isPending ? 'imports.reading' : 'imports.pickFile')}
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={draft.pickFile}
      />
    </>
  );
  const historyButton = (
    <IconButton
      icon={RotateCcwClock}
      label={t('imports.historyTitle')}
      onPress={() => router.navigate('/imports')}
    />
  );
  return (
    <Screen title={t('imports.title')} right={historyButton} footer={footer}>
      <View className="items-center gap-2 py-4">
        <StatementIllustration />
        <AppText variant="section" className="mt-2 text-center">
          {t('imports.pickTitle')}
        </AppText>
        <AppText variant="label" tone="secondary" className="text-center">
          {t('imports.pickMessage')}
        </AppText>
      </View>
      {SOURCES.map(({ title, names, style }, index) => (
        <ListRow
          key={title}
          title={t(`imports.sources.${title}`)}
          subtitle={t(`imports.sources.${names}`)}
          leading={<IconTile icon={style.icon} color={style.color} />}
          isLast={index === SOURCES.length - 1}
        />
      ))}
      <View className="grow justify-end pt-3">
        <Banner tone="secondary" icon={ShieldCheck} message={t('imports.privacy')} />
      </View>
    </Screen>
  );
}
