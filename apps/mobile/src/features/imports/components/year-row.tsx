import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { OptionSheet } from '@/shared/components/option-sheet';

const OPTION_COUNT = 10;

interface YearRowProps {
  endDate: string;
  onSelect: (year: number) => void;
}

export function YearRow({ endDate, onSelect }: YearRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const currentYear = Number(useAppSelector(selectToday).slice(0, 4));
  const selectedYear = Number(endDate.slice(0, 4));
  const options = Array.from({ length: OPTION_COUNT }, (_, index) => ({
    value: currentYear - index,
    label: t('imports.yearValue', { year: currentYear - index }),
  }));
  return (
    <>
      <FieldRow
        label={t('imports.year')}
        value={t('imports.yearValue', { year: selectedYear })}
        onPress={() => setIsOpen(true)}
      />
      <AppText variant="meta" tone="secondary" className="mt-2">
        {t('imports.yearHint')}
      </AppText>
      {isOpen && (
        <OptionSheet
          title={t('imports.year')}
          options={options}
          value={selectedYear}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
