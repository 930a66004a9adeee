import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel } from '@/ledger/names';
import { selectAccounts } from '@/ledger/selectors/accounts';
import type { GroupResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { CheckRow } from '@/shared/components/check-row';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormTextField } from '@/shared/components/form-fields';
import { IconButton } from '@/shared/components/icon-button';
import { IconTile } from '@/shared/components/icon-tile';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { SuggestionChips } from '@/shared/components/suggestion-chips';
import { goBack } from '@/shared/lib/navigation';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { describeAccount, describeAccounts } from '../lib/group-accounts';
import { useGroupForm } from '../lib/use-group-form';
import { DeleteGroupSheet } from './delete-group-sheet';

export function GroupForm({ group }: { group?: GroupResponse }) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const form = useGroupForm(group);
  const { field, fieldState } = useController({ control: form.control, name: 'accountIds' });
  const groupName = useWatch({ control: form.control, name: 'name' });
  const [isDeleting, setIsDeleting] = useState(false);
  const isDeleted = useRef(false);
  const selectedIds = field.value;
  const setSelected = (accountId: string, isSelected: boolean) =>
    field.onChange(
      isSelected ? [...selectedIds, accountId] : selectedIds.filter((id) => id !== accountId),
    );
  const selectName = (name: string) =>
    form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
  const errorMessage = fieldState.error?.message ?? form.errorMessage;
  const closeAfterDeletion = () => {
    isDeleted.current = true;
    goBack();
  };

  return (
    <Screen
      title={t(group ? 'groups.editTitle' : 'groups.newTitle')}
      right={
        group && (
          <IconButton
            icon={Trash}
            size={22}
            label={t('groups.deleteLabel', { name: group.name })}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <SubmitButton
          label={t('common.save')}
          action={{ ...form, errorMessage }}
          onPress={form.submit}
        />
      }
    >
      <View className="gap-1 pt-1">
        <FormTextField
          control={form.control}
          name="name"
          label={t('groups.name')}
          placeholder={t('groups.namePlaceholder')}
          enterKeyHint="done"
        />
        {!group && (
          <SuggestionChips
            suggestions={Object.values(t('groups.suggestedNames', { returnObjects: true }))}
            value={groupName}
            onSelect={selectName}
          />
        )}
      </View>
      <SectionHeader
        title={t('groups.accounts')}
        right={
          <AppText variant="label" tone="secondary" className="shrink text-right">
            {describeAccounts(accounts.filter(({ id }) => selectedIds.includes(id)))}
          </AppText>
        }
      />
      {accounts.map((account, index) => (
        <CheckRow
          key={account.id}
          title={getAccountLabel(account)}
          subtitle={describeAccount(account)}
          leading={<IconTile {...ACCOUNT_TYPE_STYLES[account.type]} />}
          isChecked={selectedIds.includes(account.id)}
          onChange={(isChecked) => setSelected(account.id, isChecked)}
          isLast={index === accounts.length - 1}
        />
      ))}
      {accounts.length === 1 && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('groups.addAccount')}
          onPress={() => router.push('/link')}
        />
      )}
      {group && isDeleting && (
        <DeleteGroupSheet
          group={group}
          onDeleted={closeAfterDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard hasInput={form.isDirty} isSaved={() => form.isSaved() || isDeleted.current} />
    </Screen>
  );
}
