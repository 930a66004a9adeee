import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';

import { InstitutionAvatar } from './institution-avatar';

interface InstitutionStatusRowProps {
  institutionId: string;
  name: string;
  summary: string;
  badge: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'flex-row items-center gap-3 py-3';

/** Unlike a `ListRow`, it moves `badge` to a second line before it wraps `name`. */
export function InstitutionStatusRow(props: InstitutionStatusRowProps) {
  const { institutionId, name, summary, badge, onPress } = props;
  const content = (
    <>
      <InstitutionAvatar institutionId={institutionId} name={name} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="meta" tone="secondary">
            {summary}
          </AppText>
        </View>
        {badge}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
