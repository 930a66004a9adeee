import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { useTheme } from '@/shared/theme/theme';

interface FormIntroductionProps {
  icon: LucideIcon;
  /** The address that `text` refers to. */
  email?: string;
  text: string;
}

export function FormIntroduction({ icon, email, text }: FormIntroductionProps) {
  const { colors } = useTheme();
  return (
    <View className="items-center pb-6 pt-4">
      <IconTile icon={icon} color={colors.primary} size={64} />
      {email !== undefined && (
        <AppText variant="section" className="-mb-2 mt-4 max-w-full text-center">
          {email}
        </AppText>
      )}
      <AppText variant="label" tone="secondary" className="mt-4 text-center">
        {text}
      </AppText>
    </View>
  );
}
