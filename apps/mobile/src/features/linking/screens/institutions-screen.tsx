import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import type { InstitutionKind } from '@/shared/api/generated';
import { Chip, ChipRow } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { SearchField } from '@/shared/components/search-field';
import { SecurityNote } from '@/shared/components/security-note';

import { InstitutionList } from '../components/institution-list';

const KINDS: InstitutionKind[] = ['bank', 'card', 'emoney', 'points', 'mobile', 'securities'];

export function InstitutionsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const [kind, setKind] = useState<InstitutionKind>('bank');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  if (isOffline) {
    return (
      <Screen title={t('linking.title')}>
        <EmptyState
          icon={CloudOff}
          title={t('linking.offlineTitle')}
          message={t('linking.offlineMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('linking.title')} isScrollable={false}>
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
        <SecurityNote messages={[t('linking.securityNote')]} />
      </View>
    </Screen>
  );
}
