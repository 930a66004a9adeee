import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InstitutionAvatar } from '@/features/accounts/components/institution-avatar';
import { selectIsAtConnectionLimit } from '@/features/accounts/lib/account-selectors';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { InstitutionResponse } from '@/shared/api/generated';
import { Badge } from '@/shared/components/badge';
import { ListRow } from '@/shared/components/list-row';

interface InstitutionRowProps {
  institution: InstitutionResponse;
  isLast: boolean;
}

export function InstitutionRow({ institution, isLast }: InstitutionRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name, code, isPartner, isLinkable } = institution;
  const isAtLimit = useAppSelector(selectIsAtConnectionLimit);
  const isLinked = useAppSelector(selectConnections).some((item) => item.institutionId === id);
  const openInstitution = () => {
    // Prompt before the user types a password that the server would refuse.
    if (isLinkable && isAtLimit) dispatch(premiumPromptOpened('connections'));
    else router.push(`/link/${id}`);
  };
  return (
    <ListRow
      title={name}
      subtitle={isPartner ? t('linking.partner') : code}
      leading={<InstitutionAvatar institutionId={id} name={name} />}
      trailing={isLinked && <Badge tone="secondary" label={t('linking.linked')} />}
      isLast={isLast}
      onPress={openInstitution}
    />
  );
}
