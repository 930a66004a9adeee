import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { useTheme } from '@/shared/theme/theme';

const ICONS = { link: Link, import: FileUp, browse: Landmark, manual: Pencil, copy: Copy };

export type AccountOption = keyof typeof ICONS;

interface AccountOptionRowProps {
  option: AccountOption;
  onPress: () => void;
  isLast?: boolean;
}

/** One way to add an account. Each needs the server. */
export function AccountOptionRow({ option, ...rowProps }: AccountOptionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      title={t(`accounts.options.${option}`)}
      subtitle={t(`accounts.options.${option}Hint`)}
      leading={<IconTile icon={ICONS[option]} color={colors.primary} />}
      isDisabled={useAppSelector(selectIsOffline)}
      {...rowProps}
    />
  );
}
