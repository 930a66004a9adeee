import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { SubmitButton } from '@/ledger/components/submit-button';
import { UNCATEGORIZED } from '@/ledger/names';
import { useServerAction } from '@/ledger/use-server-action';
import {
  type RuleResponse,
  useDeleteRuleMutation,
  useUpdateRuleMutation,
} from '@/shared/api/generated';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { SwitchRow } from '@/shared/components/switch-row';
import { showSuccessToast } from '@/shared/components/toast';

import { CategoryChoiceField } from './category-choice-field';

interface RuleSheetProps {
  rule: RuleResponse;
  onClose: () => void;
}

export function RuleSheet({ rule, onClose }: RuleSheetProps) {
  const { t } = useTranslation();
  const [updateRule] = useUpdateRuleMutation();
  const [deleteRule] = useDeleteRuleMutation();
  const action = useServerAction();
  const [categoryId, setCategoryId] = useState(rule.isTransfer ? null : rule.categoryId);
  const [applyToPayee, setApplyToPayee] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveRule(): Promise<void> {
    if (categoryId === null) return;
    const ruleUpdate = { categoryId, applyToPayee };
    if (!(await action.run(() => updateRule({ ruleId: rule.id, ruleUpdate }).unwrap()))) return;
    onClose();
    showSuccessToast(t('categories.rules.saved'));
  }

  return (
    <Sheet
      title={rule.payee}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label={t('common.save')}
            action={action}
            isDisabled={categoryId === null}
            onPress={saveRule}
          />
          <Button
            variant="danger"
            label={t('categories.rules.delete')}
            onPress={() => setIsDeleting(true)}
          />
        </>
      }
    >
      <CategoryChoiceField
        label={t('ledger.category')}
        scope={rule.isInflow ? 'all' : 'expense'}
        categoryId={categoryId}
        placeholder={t('ledger.kinds.transfer')}
        excludedCategoryId={UNCATEGORIZED}
        onChange={setCategoryId}
      />
      <SwitchRow
        isLast
        title={t('categories.rules.applyToRows')}
        isOn={applyToPayee}
        onChange={setApplyToPayee}
      />
      {isDeleting && (
        <DeleteSheet
          title={t('categories.rules.deleteTitle')}
          message={t('categories.rules.deleteMessage')}
          successMessage={t('categories.rules.deleted')}
          sendRequest={() => deleteRule({ ruleId: rule.id }).unwrap()}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
