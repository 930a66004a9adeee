import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { InstitutionAvatar } from '@/features/accounts/components/institution-avatar';
import { selectIsAtConnectionLimit } from '@/features/accounts/lib/account-selectors';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { InstitutionResponse } from '@/shared/api/generated';
import { ListRow } from '@/shared/components/list-row';
import { useTheme } from '@/shared/theme/theme';

interface InstitutionRowProps {
  institution: InstitutionResponse;
  isLast: boolean;
}

export function InstitutionRow({ institution, isLast }: InstitutionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { id, name, code, isPartner, isLinkable } = institution;
  const isAtLimit = useAppSelector(selectIsAtConnectionLimit);
  const isLinked = useAppSelector(selectConnections).some((item) => item.institutionId === id);
  const details = [isPartner ? t('linking.partner') : code, isLinked && t('linking.linked')];
  const openInstitution = () => {
    // Prompt before the user types a password that the server would refuse.
    if (isLinkable && isAtLimit) dispatch(premiumPromptOpened('connections'));
    else router.push(`/link/${id}`);
  };
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(t('common.separator')) || undefined}
      leading={<InstitutionAvatar institutionId={id} name={name} />}
      trailing={isLinked && <CircleCheck size={18} color={colors.success} />}
      isLast={isLast}
      onPress={openInstitution}
    />
  );
}
