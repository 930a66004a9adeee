import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { IconButton } from '@/shared/components/icon-button';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { SecurityNote } from '@/shared/components/security-note';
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
      {isOffline && !errorMessage && (
        <Banner tone="secondary" icon={CloudOff} message={t('imports.needsConnection')} />
      )}
      <SubmitButton
        icon={FileUp}
        label={t(isPending ? 'imports.reading' : 'imports.pickFile')}
        action={draft}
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
      <ScreenHero
        image={<StatementIllustration />}
        title={t('imports.pickTitle')}
        message={t('imports.pickMessage')}
      />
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
        <SecurityNote messages={[t('imports.privacy')]} />
      </View>
    </Screen>
  );
}
