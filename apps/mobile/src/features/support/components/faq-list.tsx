import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

interface FaqEntry {
  question: string;
  answer: string;
}

interface FaqListProps {
  entries: FaqEntry[];
  /** Shows each answer until the user collapses it. */
  isExpandedByDefault?: boolean;
}

export function FaqList({ entries, isExpandedByDefault = false }: FaqListProps) {
  const { colors } = useTheme();
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  return entries.map(({ question, answer }, index) => {
    const isExpanded = overrides[question] ?? isExpandedByDefault;
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    return (
      <View
        key={question}
        className={clsx(index < entries.length - 1 && 'border-b border-divider')}
      >
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setOverrides({ ...overrides, [question]: !isExpanded })}
          className="min-h-14 flex-row items-center gap-3 py-3"
        >
          <AppText variant={isExpanded ? 'bodyStrong' : 'body'} className="flex-1">
            {question}
          </AppText>
          <Chevron size={18} color={colors.secondary} />
        </Touchable>
        {isExpanded && (
          <View className="mb-4 rounded-input bg-muted px-4 py-3">
            <AppText selectable>{answer}</AppText>
          </View>
        )}
      </View>
    );
  });
}
