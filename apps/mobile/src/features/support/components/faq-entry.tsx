import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

export function FaqEntry({ question, answer }: { question: string; answer: string }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View className="border-b border-divider">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 py-3"
      >
        <AppText className="flex-1">{question}</AppText>
        <Chevron size={18} color={colors.secondary} />
      </Touchable>
      {isExpanded && (
        <AppText selectable tone="secondary" className="pb-4">
          {answer}
        </AppText>
      )}
    </View>
  );
}
