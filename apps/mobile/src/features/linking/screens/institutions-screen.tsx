import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectCanLinkInstitutions } from '@/features/accounts/lib/account-selectors';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import type { InstitutionKind } from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';
import { Chip, ChipRow } from '@/shared/components/chip';
import { Screen } from '@/shared/components/screen';
import { SearchField } from '@/shared/components/search-field';
import { SecurityNote } from '@/shared/components/security-note';

import { InstitutionList } from '../components/institution-list';
import { OfflineState } from '../components/offline-state';
import { useLinkTitle } from '../lib/use-link-title';

const KINDS: InstitutionKind[] = ['bank', 'card', 'emoney', 'points', 'mobile', 'securities'];

function DirectoryNote() {
  const { t } = useTranslation();
  if (useAppSelector(selectCanLinkInstitutions)) {
    return <SecurityNote messages={[t('linking.securityNote')]} />;
  }
  return (
    <Banner
      tone="primary"
      icon={FileUp}
      message={t('linking.importNote')}
      action={{ label: t('accounts.detail.import'), onPress: () => router.push('/imports/new') }}
    />
  );
}

export function InstitutionsScreen() {
  const { t } = useTranslation();
  const title = useLinkTitle();
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const [kind, setKind] = useState<InstitutionKind>('bank');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  if (isOffline) {
    return (
      <Screen title={title}>
        <OfflineState />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <View className="gap-2 px-5 pb-1">
        <SearchField
          placeholder={t('linking.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {query === '' && (
          <ChipRow>
            {KINDS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`linking.kinds.${option}`)}
                isSelected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <View className="flex-1">
        <InstitutionList kind={kind} query={query} />
      </View>
      {/* Not the screen's footer, which would rise with the keyboard and cover the matches. */}
      <View className="px-5 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
        <DirectoryNote />
      </View>
    </Screen>
  );
}
