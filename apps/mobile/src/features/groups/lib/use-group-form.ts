import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { useServerForm } from '@/ledger/use-server-form';
import {
  type GroupResponse,
  useCreateGroupMutation,
  useUpdateGroupMutation,
} from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

import { listGroupAccounts } from './group-accounts';

const MAX_NAME_LENGTH = 30;

/** Edits `group`, or creates one if it is undefined. */
export function useGroupForm(group: GroupResponse | undefined) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();

  const nameError = t('groups.nameInvalid', { max: MAX_NAME_LENGTH });
  const schema = z.object({
    name: z.string().trim().min(1, nameError).max(MAX_NAME_LENGTH, nameError),
    accountIds: z.array(z.string()).min(1, t('groups.accountsRequired')),
  });
  return useServerForm({
    schema,
    defaultValues: {
      name: group?.name ?? '',
      accountIds: group ? listGroupAccounts(accounts, group.id).map(({ id }) => id) : [],
    },
    send: (values) =>
      group
        ? updateGroup({ groupId: group.id, groupUpdate: values }).unwrap()
        : createGroup({ groupCreate: values }).unwrap(),
    onSuccess: () => {
      showSuccessToast(t('groups.saved'));
      goBack();
    },
  });
}
