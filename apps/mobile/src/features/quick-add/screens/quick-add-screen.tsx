import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { CloseButton } from '@/shared/components/header';
import { HeroAmount } from '@/shared/components/hero-amount';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { SegmentedControl } from '@/shared/components/segmented-control';
import { MAX_MANUAL_AMOUNT_JPY } from '@/shared/lib/money';

import { CategoryGrid } from '../components/category-grid';
import { EntryOptions } from '../components/entry-options';
import { Keypad } from '../components/keypad';
import { TransferAccounts } from '../components/transfer-accounts';
import { applyKey, evaluateExpression, formatExpression } from '../lib/calculator';
import { useQuickAddForm } from '../lib/use-quick-add-form';

const KINDS = ['expense', 'income', 'transfer'] as const;

export function QuickAddScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const form = useQuickAddForm();
  const { values, errors, changeValues } = form;
  const amountJpy = evaluateExpression(values.expression);
  const isAmountInvalid = errors.expression !== undefined || amountJpy > MAX_MANUAL_AMOUNT_JPY;
  const accountError = errors.toAccountId && t('quickAdd.toAccountRequired');
  const errorMessage = isAmountInvalid ? t('errors.amount_out_of_range') : accountError;
  const pressKey = (key: string) =>
    changeValues({ expression: applyKey(form.getValues('expression'), key) });

  return (
    <Screen
      isScrollable={false}
      left={<CloseButton />}
      title={
        <View className="w-52">
          <SegmentedControl
            options={KINDS.map((kind) => ({ value: kind, label: t(`ledger.kinds.${kind}`) }))}
            value={values.kind}
            onChange={form.changeKind}
          />
        </View>
      }
      right={
        <IconButton
          icon={Camera}
          label={t('quickAdd.scanReceipt')}
          onPress={() => router.push('/receipt')}
        />
      }
    >
      <View aria-live="polite" className="grow items-center justify-center px-5">
        <HeroAmount
          amountJpy={amountJpy}
          tone={amountJpy ? 'text' : 'secondary'}
          maxFontSize={52}
        />
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="label"
          tone={errorMessage ? 'danger' : 'secondary'}
          className="min-h-[18px] text-center"
        >
          {errorMessage ?? formatExpression(values.expression)}
        </AppText>
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName="gap-2 px-5 pb-1"
      >
        <EntryOptions values={values} onChange={changeValues} />
        {/* The height of two rows of tiles, so that changing the kind moves nothing. */}
        <View className="min-h-[146px]">
          {values.kind === 'transfer' ? (
            <TransferAccounts values={values} onChange={changeValues} />
          ) : (
            <CategoryGrid
              scope={values.kind}
              categoryId={values.categoryId}
              onChange={(categoryId) => changeValues({ categoryId })}
            />
          )}
        </View>
      </ScrollView>
      <View className="max-h-6 grow" />
      <View className="gap-2.5 px-5 pt-1" style={{ paddingBottom: insets.bottom + 12 }}>
        <Keypad onKeyPress={pressKey} onClear={() => changeValues({ expression: '' })} />
        <Button label={t('common.save')} onPress={form.submitForm} />
      </View>
      <DiscardGuard
        hasInput={Boolean(values.expression || values.payee || values.memo)}
        isSaved={form.isSaved}
      />
    </Screen>
  );
}
