import { clsx } from 'clsx';
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { BareInput } from '@/shared/components/text-field';

import { CODE_LENGTH } from '../lib/field-schemas';

/** At this size the text stays behind the first cell, and every touch lands after its end. */
const INPUT_STYLE = { fontSize: 1 };

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called when the input reaches `CODE_LENGTH` digits. */
  onComplete: () => void;
}

/** Accepts full-width digits, and a code that was pasted with spaces. */
function parseCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One cell for each digit, over a single input that receives typing, paste and autofill. */
export function CodeField<Values extends FieldValues, Output>(
  props: CodeFieldProps<Values, Output>,
) {
  const { control, name, onComplete } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange } = field;
  const code: string = field.value;
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  const idleBorderClass = fieldState.error ? 'border-danger' : 'border-transparent';
  const focusBorderClass = fieldState.error ? 'border-danger' : 'border-primary';

  function changeCode(text: string): void {
    const newCode = parseCode(text);
    onChange(newCode);
    if (newCode !== code && newCode.length === CODE_LENGTH) onComplete();
  }

  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="secondary">
        {t('auth.code')}
      </AppText>
      <View>
        <BareInput
          ref={ref}
          autoFocus
          caretHidden
          aria-label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, INPUT_STYLE]}
        />
        <View aria-hidden className="pointer-events-none flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_item, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 items-center justify-center rounded-chip border-[1.5px] bg-muted',
                index === focusedIndex ? focusBorderClass : idleBorderClass,
              )}
            >
              <AppText variant="amount">{code[index]}</AppText>
            </View>
          ))}
        </View>
      </View>
      {fieldState.error && (
        <AppText role="alert" variant="meta" tone="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}
