import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { IconButton } from './icon-button';
import { BareInput } from './text-field';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-muted pl-4 pr-1">
      <Search size={20} color={colors.secondary} />
      <BareInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="min-h-12"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clearText')}
          color="secondary"
          size={18}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
