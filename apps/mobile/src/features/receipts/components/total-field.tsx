import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountEditSheet } from '@/shared/components/amount-edit-sheet';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { HeroAmount } from '@/shared/components/hero-amount';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

import type { ReceiptForm } from '../lib/use-receipt-form';

const AMOUNT_MAX_WIDTH = 230;

export function TotalField({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const { totalJpy } = form.values;
  const needsCheck = totalJpy !== null && form.isTotalUnconfirmed;
  return (
    <>
      <Touchable onPress={() => setIsEditing(true)} className="items-center pb-3 pt-4">
        <AppText variant="label" tone="secondary">
          {t('receipts.total')}
        </AppText>
        {/* The left padding balances the icon, which keeps the amount centered. */}
        <View className="min-h-[52px] flex-row items-center gap-2 pl-6">
          {totalJpy === null ? (
            <AppText variant="title" tone="primary">
              {t('receipts.enterTotal')}
            </AppText>
          ) : (
            <HeroAmount
              amountJpy={totalJpy}
              tone={needsCheck ? 'warning' : 'text'}
              maxWidth={AMOUNT_MAX_WIDTH}
            />
          )}
          <Pencil size={16} color={colors.secondary} />
        </View>
        {needsCheck && (
          <Badge tone="warning" icon={TriangleAlert} label={t('receipts.checkTotal')} />
        )}
        {form.errors.totalJpy && (
          <AppText role="alert" variant="meta" tone="danger">
            {t('receipts.totalRequired')}
          </AppText>
        )}
      </Touchable>
      {isEditing && (
        <AmountEditSheet
          title={t('receipts.total')}
          label={t('ledger.amount')}
          value={totalJpy}
          onSave={(amountJpy) => form.changeField('totalJpy', amountJpy)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
