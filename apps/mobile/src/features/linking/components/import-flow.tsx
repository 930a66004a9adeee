import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionHero } from '@/features/accounts/components/institution-hero';
import { ImportGuide } from '@/features/imports/components/import-guide';
import { PickFileButton } from '@/features/imports/components/pick-file-button';
import { PreviewStep } from '@/features/imports/components/preview-step';
import { useImportDraft } from '@/features/imports/lib/use-import-draft';
import type { InstitutionResponse } from '@/shared/api/generated';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { SecurityNote } from '@/shared/components/security-note';

import { openNewAccount } from '../lib/link-navigation';

/** Replaces the credentials form for an institution that no connector supports. */
export function ImportFlow({ institution }: { institution: InstitutionResponse }) {
  const { t } = useTranslation();
  const draft = useImportDraft({ institutionId: institution.id });
  if (draft.preview) return <PreviewStep draft={draft} preview={draft.preview} />;
  const footer = (
    <>
      <PickFileButton draft={draft} />
      <Button
        variant="plain"
        label={t('accounts.options.manual')}
        onPress={() => openNewAccount(institution)}
      />
    </>
  );
  return (
    <Screen title={t('accounts.add')} footer={footer}>
      <InstitutionHero
        institutionId={institution.id}
        name={institution.name}
        message={t('linking.notLinkable')}
      />
      <View className="gap-3">
        <ImportGuide />
        <SecurityNote messages={[t('imports.privacy')]} />
      </View>
    </Screen>
  );
}
