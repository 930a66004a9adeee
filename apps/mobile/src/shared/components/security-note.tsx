import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { AppText } from './app-text';

export function SecurityNote({ messages }: { messages: string[] }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3 rounded-input bg-muted px-4 py-3">
      <ShieldCheck size={22} color={colors.success} />
      <View className="flex-1 gap-1.5">
        {messages.map((message) => (
          <AppText key={message} variant="meta" tone="secondary">
            {message}
          </AppText>
        ))}
      </View>
    </View>
  );
}
