import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/shared/components/list-row';
import { type Option, OptionSheet } from '@/shared/components/option-sheet';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
  isDisabled?: boolean;
  isLast?: boolean;
}

/** Shows the selected option and opens a sheet with the others. */
export function OptionRow<Value extends string | number | null>(props: OptionRowProps<Value>) {
  const { icon, isDisabled, isLast, ...sheetProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...{ icon, isDisabled, isLast }}
        title={props.title}
        value={props.options.find(({ value }) => value === props.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
