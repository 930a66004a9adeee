import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { MAX_MEMO_LENGTH, MAX_PAYEE_LENGTH } from '@/ledger/limits';
import { listPayees, selectRecentRows } from '@/ledger/recent-rows';
import type { Transaction } from '@/ledger/types';
import { Button } from '@/shared/components/button';
import { Chip, ChipRow } from '@/shared/components/chip';
import { Sheet } from '@/shared/components/sheet';
import { TextField } from '@/shared/components/text-field';
import { foldSearchText } from '@/shared/lib/search-text';

import type { QuickAddValues } from '../lib/use-quick-add-form';

const SUGGESTION_COUNT = 8;

/** Recent payees that contain the typed text. */
function listSuggestions(rows: Transaction[], { kind, payee }: QuickAddValues) {
  const query = foldSearchText(payee);
  return listPayees(rows.filter((row) => row.kind === kind))
    .filter(({ name }) => foldSearchText(name).includes(query))
    .slice(0, SUGGESTION_COUNT);
}

interface DetailsSheetProps {
  values: QuickAddValues;
  onChange: (changes: Partial<QuickAddValues>) => void;
  onClose: () => void;
}

export function DetailsSheet({ values, onChange, onClose }: DetailsSheetProps) {
  const { t } = useTranslation();
  const recentRows = useAppSelector(selectRecentRows);
  const suggestions = values.kind === 'transfer' ? [] : listSuggestions(recentRows, values);
  return (
    <Sheet
      title={t('quickAdd.details')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View className="gap-2">
        <TextField
          autoFocus
          label={t('ledger.payee')}
          maxLength={MAX_PAYEE_LENGTH}
          value={values.payee}
          onChangeText={(payee) => onChange({ payee })}
        />
        <ChipRow>
          {suggestions.map(({ name: payee, categoryId }) => (
            <Chip key={payee} label={payee} onPress={() => onChange({ payee, categoryId })} />
          ))}
        </ChipRow>
        <TextField
          label={t('ledger.memo')}
          maxLength={MAX_MEMO_LENGTH}
          value={values.memo}
          onChangeText={(memo) => onChange({ memo })}
          onSubmitEditing={onClose}
        />
      </View>
    </Sheet>
  );
}
