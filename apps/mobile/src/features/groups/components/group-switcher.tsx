import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectActiveGroup, selectSnapshot } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { type Option, OptionSheet } from '@/shared/components/option-sheet';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

import { describeAccounts, listGroupAccounts } from '../lib/group-accounts';

function GroupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { groups } = useAppSelector(selectSnapshot);
  const accounts = useAppSelector(selectAccounts);
  const activeGroup = useAppSelector(selectActiveGroup);
  const options: Option<string | null>[] = [
    { value: null, label: t('groups.allAccounts'), description: describeAccounts(accounts) },
    ...groups
      .filter(({ isLocked }) => !isLocked)
      .map(({ id, name }) => ({
        value: id,
        label: name,
        description: describeAccounts(listGroupAccounts(accounts, id)),
      })),
  ];
  const openGroups = () => {
    onClose();
    router.push('/groups');
  };
  return (
    <OptionSheet
      title={t('groups.switchTitle')}
      options={options}
      value={activeGroup?.id ?? null}
      onSelect={(groupId) => dispatch(updatePreferences({ groupId }))}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('groups.manage')} onPress={openGroups} />}
    />
  );
}

export function GroupSwitcher() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasGroups = useAppSelector((state) => selectSnapshot(state).groups.length > 0);
  const activeGroup = useAppSelector(selectActiveGroup);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasGroups) return null;

  const name = activeGroup?.name ?? t('groups.allAccounts');
  const tone = activeGroup ? 'primary' : 'text';
  return (
    <>
      <Touchable
        aria-label={t('groups.switchLabel', { name })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-52 justify-center self-center"
      >
        <View
          className={clsx(
            'min-h-9 flex-row items-center gap-1.5 rounded-full pl-4 pr-3',
            activeGroup ? 'bg-primaryTint' : 'bg-muted',
          )}
        >
          <AppText variant="labelStrong" tone={tone} numberOfLines={1} className="shrink">
            {name}
          </AppText>
          <View className="shrink-0">
            <ChevronDown size={15} color={colors[tone]} />
          </View>
        </View>
      </Touchable>
      {isOpen && <GroupSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
