import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Account } from '@/ledger/types';
import { useServerAction } from '@/ledger/use-server-action';
import { useRenameAccountMutation } from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { FormTextField } from '@/shared/components/form-fields';
import { Sheet } from '@/shared/components/sheet';

import { accountNameSchema, MAX_ACCOUNT_NAME_LENGTH } from '../lib/account-input';

const schema = z.object({ name: accountNameSchema });

export function RenameSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const [renameAccount] = useRenameAccountMutation();
  const action = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: account.name.slice(0, MAX_ACCOUNT_NAME_LENGTH) },
  });
  const submitForm = handleSubmit(async (accountUpdate) => {
    const request = () => renameAccount({ accountId: account.id, accountUpdate }).unwrap();
    if (await action.run(request)) onClose();
  });
  return (
    <Sheet
      title={t('accounts.detail.rename')}
      onClose={onClose}
      footer={
        <>
          {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
          <Button label={t('common.save')} isLoading={action.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('accounts.form.name')}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
