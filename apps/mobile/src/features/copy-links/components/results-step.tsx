import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionStatusRow } from '@/features/accounts/components/institution-status-row';
import { openRelink, showAccountsTab } from '@/features/accounts/lib/account-navigation';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { GeneralLedgerLinkResponse, LinkCopyResult } from '@/shared/api/generated';
import { Badge, type StatusTone } from '@/shared/components/badge';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';

import { type CopyStatus, selectCopiedCount, selectCopyStatus } from '../lib/copy-status';

const TONES: Record<CopyStatus, StatusTone> = {
  checking: 'primary',
  copied: 'success',
  already_linked: 'secondary',
  over_limit: 'warning',
  login_error: 'danger',
  unavailable: 'secondary',
};

function ResultRow({ link, result }: { link: GeneralLedgerLinkResponse; result: LinkCopyResult }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectCopyStatus(state, result));
  const { connectionId } = result;
  const actions: Partial<Record<CopyStatus, () => void>> = {
    over_limit: () => dispatch(premiumPromptOpened('connections')),
    login_error: () => connectionId && openRelink(connectionId),
  };
  return (
    <View role="listitem" className="border-t border-divider">
      <InstitutionStatusRow
        institutionId={link.institutionId}
        name={link.institutionName}
        summary={t(`copyLinks.hints.${status}`)}
        badge={<Badge tone={TONES[status]} label={t(`copyLinks.results.${status}`)} />}
        onPress={actions[status]}
      />
    </View>
  );
}

interface ResultsStepProps {
  links: GeneralLedgerLinkResponse[];
  results: LinkCopyResult[];
}

export function ResultsStep({ links, results }: ResultsStepProps) {
  const { t } = useTranslation();
  const copiedCount = useAppSelector((state) => selectCopiedCount(state, results));
  return (
    <Screen
      title={t('copyLinks.title')}
      footer={<Button label={t('accounts.showAccounts')} onPress={showAccountsTab} />}
    >
      {copiedCount > 0 ? (
        <ScreenHero
          icon={Check}
          tone="success"
          title={t('copyLinks.copied', { count: copiedCount })}
        />
      ) : (
        <ScreenHero icon={CircleAlert} tone="warning" title={t('copyLinks.nothingCopied')} />
      )}
      <View role="list">
        {links.map((link) => {
          const result = results.find(({ linkId }) => linkId === link.id);
          return result && <ResultRow key={link.id} link={link} result={result} />;
        })}
      </View>
    </Screen>
  );
}
