import { useTranslation } from 'react-i18next';

import { selectCanLinkInstitutions } from '@/features/accounts/lib/account-selectors';
import { useAppSelector } from '@/ledger/hooks';

/** The title of the directory's screens, which promises a link only if the server has a connector. */
export function useLinkTitle(): string {
  const { t } = useTranslation();
  return t(useAppSelector(selectCanLinkInstitutions) ? 'linking.title' : 'accounts.add');
}
