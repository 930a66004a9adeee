import { router } from 'expo-router';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLegalDocuments } from '@/features/legal/lib/use-legal-documents';
import { AppText } from '@/shared/components/app-text';
import { CheckIndicator } from '@/shared/components/check-row';
import { TextButton } from '@/shared/components/text-button';
import { Touchable } from '@/shared/components/touchable';
import { playSelectionHaptic } from '@/shared/lib/haptics';

import { CONSENTS, type SignUpValues } from '../lib/use-sign-up-form';

export function ConsentList({ control }: { control: Control<SignUpValues> }) {
  const { t } = useTranslation();
  const documents = useLegalDocuments();
  const { field, fieldState } = useController({ control, name: 'consents' });
  const grantedNames = field.value;

  function toggleConsent(name: string): void {
    playSelectionHaptic();
    const otherNames = grantedNames.filter((grantedName) => grantedName !== name);
    field.onChange(grantedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <View>
      {CONSENTS.map(({ name, documentId }) => (
        <View key={name} className="flex-row items-center gap-2">
          <Touchable
            role="checkbox"
            aria-checked={grantedNames.includes(name)}
            onPress={() => toggleConsent(name)}
            className="min-h-11 flex-1 flex-row items-center gap-3"
          >
            <CheckIndicator isChecked={grantedNames.includes(name)} />
            <AppText variant="label" className="flex-1">
              {t(`auth.consents.${name}`)}
            </AppText>
          </Touchable>
          <TextButton
            label={t('auth.read')}
            accessibilityLabel={t('auth.readDocument', { title: documents[documentId].title })}
            onPress={() => router.push(`/legal/${documentId}`)}
          />
        </View>
      ))}
      {fieldState.error && (
        <AppText role="alert" variant="meta" tone="danger" className="mt-1">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}
