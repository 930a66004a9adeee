import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import type { LinkCopyResult } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { ResultsStep } from '../components/results-step';
import { SelectionStep } from '../components/selection-step';
import { SignInStep } from '../components/sign-in-step';
import type { GeneralLedgerSession } from '../lib/use-sign-in-form';

export function CopyLinksScreen() {
  const { t } = useTranslation();
  const { canCopyLinks } = useAppSelector(selectSnapshot).capabilities;
  const [session, setSession] = useState<GeneralLedgerSession | null>(null);
  const [results, setResults] = useState<LinkCopyResult[] | null>(null);

  if (!canCopyLinks) {
    return (
      <Screen title={t('copyLinks.title')}>
        <EmptyState
          icon={Unlink}
          title={t('copyLinks.unavailableTitle')}
          action={{ label: t('accounts.options.link'), onPress: () => router.replace('/link') }}
        />
      </Screen>
    );
  }
  if (!session) return <SignInStep onSignedIn={setSession} />;
  if (!results) return <SelectionStep {...session} onCopied={setResults} />;
  return <ResultsStep links={session.links} results={results} />;
}
