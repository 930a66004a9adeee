import { type Href, router } from 'expo-router';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';

import { type AccountOption, AccountOptionRow } from './account-option-row';

const PATHS: Record<AccountOption, Href> = {
  link: '/link',
  copy: '/copy-links',
  import: '/imports/new',
  browse: '/link',
  manual: '/accounts/new',
};

/** The ways to add an account that the server supports, the most automatic first. */
export function AccountOptions({ onNavigate }: { onNavigate?: () => void }) {
  const { canLinkInstitutions, canCopyLinks } = useAppSelector(selectSnapshot).capabilities;
  const linkOptions: AccountOption[] = canCopyLinks ? ['link', 'copy'] : ['link'];
  const options: AccountOption[] = canLinkInstitutions
    ? [...linkOptions, 'import', 'manual']
    : ['import', 'browse', 'manual'];
  const openOption = (option: AccountOption) => {
    onNavigate?.();
    router.push(PATHS[option]);
  };
  return options.map((option, index) => (
    <AccountOptionRow
      key={option}
      option={option}
      isLast={index === options.length - 1}
      onPress={() => openOption(option)}
    />
  ));
}
