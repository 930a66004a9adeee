import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstitutionAvatar } from '@/features/accounts/components/institution-avatar';
import { openRelink, showAccountsTab } from '@/features/accounts/lib/account-navigation';
import { selectConnection } from '@/features/accounts/lib/account-selectors';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { GeneralLedgerLinkResponse, LinkCopyResult } from '@/shared/api/generated';
import { Badge, type StatusTone } from '@/shared/components/badge';
import { Button } from '@/shared/components/button';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';

import { type CopyStatus, getCopyStatus } from '../lib/copy-status';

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
  const connection = useAppSelector((state) => selectConnection(state, result.connectionId));
  const status = getCopyStatus(result, connection);
  const actions: Partial<Record<CopyStatus, () => void>> = {
    over_limit: () => dispatch(premiumPromptOpened('connections')),
    login_error: connection && (() => openRelink(connection.id)),
  };
  return (
    <View role="listitem">
      <ListRow
        title={link.institutionName}
        subtitle={t(`copyLinks.hints.${status}`)}
        leading={
          <InstitutionAvatar institutionId={link.institutionId} name={link.institutionName} />
        }
        trailing={<Badge tone={TONES[status]} label={t(`copyLinks.results.${status}`)} />}
        hasChevron={false}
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
  return (
    <Screen
      title={t('copyLinks.title')}
      footer={<Button label={t('accounts.showAccounts')} onPress={showAccountsTab} />}
    >
      <SectionHeader title={t('copyLinks.resultsTitle')} />
      <View role="list">
        {links.map((link) => {
          const result = results.find(({ linkId }) => linkId === link.id);
          return result && <ResultRow key={link.id} link={link} result={result} />;
        })}
      </View>
    </Screen>
  );
}
