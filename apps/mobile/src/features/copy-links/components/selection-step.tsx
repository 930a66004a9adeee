import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionAvatar } from '@/features/accounts/components/institution-avatar';
import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppDispatch } from '@/ledger/hooks';
import { clearActiveGroup } from '@/ledger/preferences/preferences-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { type LinkCopyResult, useCopyGeneralLedgerLinksMutation } from '@/shared/api/generated';
import { CheckRow } from '@/shared/components/check-row';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { SecurityNote } from '@/shared/components/security-note';
import { TextButton } from '@/shared/components/text-button';
import { formatYen } from '@/shared/lib/money';

import type { GeneralLedgerSession } from '../lib/use-sign-in-form';

interface SelectionStepProps extends GeneralLedgerSession {
  onCopied: (results: LinkCopyResult[]) => void;
}

export function SelectionStep({ login, links, onCopied }: SelectionStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [copyLinks] = useCopyGeneralLedgerLinksMutation();
  const action = useServerAction();
  const allIds = links.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(allIds);
  const isAllSelected = selectedIds.length === allIds.length;

  const selectLink = (linkId: string, isSelected: boolean) =>
    setSelectedIds(allIds.filter((id) => (id === linkId ? isSelected : selectedIds.includes(id))));
  const copySelectedLinks = async () => {
    const linkCopyRequest = { ...login, linkIds: selectedIds };
    const result = await action.run(() => copyLinks({ linkCopyRequest }).unwrap());
    if (!result) return;
    void dispatch(clearActiveGroup());
    onCopied(result.value);
  };

  return (
    <Screen
      title={t('copyLinks.title')}
      footer={
        <SubmitButton
          label={t('copyLinks.copy', { count: selectedIds.length })}
          action={action}
          isDisabled={selectedIds.length === 0}
          onPress={copySelectedLinks}
        />
      }
    >
      <SectionHeader
        title={t('copyLinks.selectTitle')}
        right={
          <TextButton
            label={t(isAllSelected ? 'copyLinks.selectNone' : 'copyLinks.selectAll')}
            onPress={() => setSelectedIds(isAllSelected ? [] : allIds)}
          />
        }
      />
      {links.map(({ id, institutionId, institutionName, accounts }, index) => (
        <CheckRow
          key={id}
          title={institutionName}
          subtitle={accounts.map((item) => `${item.name} ${formatYen(item.balanceJpy)}`).join('\n')}
          leading={<InstitutionAvatar institutionId={institutionId} name={institutionName} />}
          isChecked={selectedIds.includes(id)}
          isLast={index === links.length - 1}
          onChange={(isChecked) => selectLink(id, isChecked)}
        />
      ))}
      <View className="mt-3">
        <SecurityNote messages={[t('copyLinks.copyNote')]} />
      </View>
    </Screen>
  );
}
