import { useState } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import type { LinkCopyResult } from '@/shared/api/generated';

import { NoLinksScreen } from '../components/no-links-screen';
import { ResultsStep } from '../components/results-step';
import { SelectionStep } from '../components/selection-step';
import { SignInStep } from '../components/sign-in-step';
import type { GeneralLedgerSession } from '../lib/use-sign-in-form';

export function CopyLinksScreen() {
  const { canCopyLinks } = useAppSelector(selectSnapshot).capabilities;
  const [session, setSession] = useState<GeneralLedgerSession | null>(null);
  const [results, setResults] = useState<LinkCopyResult[] | null>(null);

  if (!canCopyLinks) return <NoLinksScreen reason="unavailable" />;
  if (!session) return <SignInStep onSignedIn={setSession} />;
  if (session.links.length === 0) return <NoLinksScreen reason="empty" />;
  if (!results) return <SelectionStep {...session} onCopied={setResults} />;
  return <ResultsStep links={session.links} results={results} />;
}
