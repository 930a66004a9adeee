import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';

// White text reaches 4.5:1 on each of these.
const COLORS = {
  violet: '#6d28d9',
  blue: '#2456c4',
  green: '#0b7a5a',
  amber: '#b45309',
  red: '#b91c1c',
  crimson: '#be123c',
  teal: '#0b6e99',
};

// Excludes red, which suggests an error unless it is the institution's brand color.
const HASH_COLORS = [COLORS.green, COLORS.amber, COLORS.blue, COLORS.violet, COLORS.teal];
const BANK_COLORS: Record<string, string> = {
  '0001': COLORS.blue,
  '0005': COLORS.red,
  '0009': COLORS.green,
  '0010': COLORS.amber,
  '0036': COLORS.crimson,
  '9900': COLORS.green,
};

function getInstitutionColor(institutionId: string): string {
  const hash = [...institutionId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BANK_COLORS[institutionId] ?? HASH_COLORS[hash % HASH_COLORS.length] ?? COLORS.blue;
}

interface InstitutionAvatarProps {
  institutionId: string;
  name: string;
  size?: number;
}

export function InstitutionAvatar({ institutionId, name, size = 40 }: InstitutionAvatarProps) {
  const [initial] = name;
  const backgroundColor = getInstitutionColor(institutionId);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <AppText
        variant="section"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
    </View>
  );
}
