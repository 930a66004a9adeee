import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAccountFullName } from '@/ledger/names';
import type { Account } from '@/ledger/types';
import { IconButton } from '@/shared/components/icon-button';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { SectionHeader } from '@/shared/components/section-header';
import { SecurityNote } from '@/shared/components/security-note';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import type { ImportDraft } from '../lib/use-import-draft';
import { LEDGER_APP_STYLE } from './format-icon';
import { ImportGuide } from './import-guide';
import { PickFileButton } from './pick-file-button';
import { StatementIllustration } from './statement-illustration';

const SOURCES = [
  { title: 'deposit', names: 'depositNames', style: ACCOUNT_TYPE_STYLES.deposit },
  { title: 'card', names: 'cardNames', style: ACCOUNT_TYPE_STYLES.card },
  { title: 'emoney', names: 'emoneyNames', style: ACCOUNT_TYPE_STYLES.emoney },
  { title: 'apps', names: 'appNames', style: LEDGER_APP_STYLE },
] as const;

interface PickStepProps {
  draft: ImportDraft;
  /** The account whose screen opened the import. */
  account: Account | undefined;
}

export function PickStep({ draft, account }: PickStepProps) {
  const { t } = useTranslation();
  const historyButton = (
    <IconButton
      icon={RotateCcwClock}
      label={t('imports.historyTitle')}
      onPress={() => router.navigate('/imports')}
    />
  );
  return (
    <Screen
      title={t('imports.title')}
      right={historyButton}
      footer={<PickFileButton draft={draft} />}
    >
      <ScreenHero
        image={<StatementIllustration />}
        title={account ? getAccountFullName(account) : t('imports.pickTitle')}
        message={t('imports.pickMessage')}
      />
      <ImportGuide />
      <SectionHeader title={t('imports.sources.title')} />
      {SOURCES.map(({ title, names, style }, index) => (
        <ListRow
          key={title}
          title={t(`imports.sources.${title}`)}
          subtitle={t(`imports.sources.${names}`)}
          leading={<IconTile icon={style.icon} color={style.color} />}
          isLast={index === SOURCES.length - 1}
        />
      ))}
      <View className="pt-3">
        <SecurityNote messages={[t('imports.privacy')]} />
      </View>
    </Screen>
  );
}
