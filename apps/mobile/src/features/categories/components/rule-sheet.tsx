import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UNCATEGORIZED } from '@/ledger/names';
import { useServerAction } from '@/ledger/use-server-action';
import {
  type RuleResponse,
  useDeleteRuleMutation,
  useUpdateRuleMutation,
} from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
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
  const saveAction = useServerAction();
  const deleteAction = useServerAction();
  const [categoryId, setCategoryId] = useState(rule.categoryId);
  const [applyToPayee, setApplyToPayee] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveRule(): Promise<void> {
    const ruleUpdate = { categoryId, applyToPayee };
    if (!(await saveAction.run(() => updateRule({ ruleId: rule.id, ruleUpdate }).unwrap()))) return;
    onClose();
    showSuccessToast(t('categories.rules.saved'));
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteAction.run(() => deleteRule({ ruleId: rule.id }).unwrap()))) return;
    onClose();
    showSuccessToast(t('categories.rules.deleted'));
  }

  return (
    <Sheet
      title={rule.payee}
      onClose={onClose}
      footer={
        <>
          {saveAction.errorMessage && <Banner tone="danger" message={saveAction.errorMessage} />}
          <Button label={t('common.save')} isLoading={saveAction.isPending} onPress={saveRule} />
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
        <ConfirmSheet
          isDestructive
          title={t('categories.rules.deleteTitle')}
          message={t('categories.rules.deleteMessage')}
          confirmLabel={t('common.delete')}
          isLoading={deleteAction.isPending}
          errorMessage={deleteAction.errorMessage}
          onConfirm={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
