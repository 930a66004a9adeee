import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled' | 'isLast'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
    [isOn],
  );
  return (
    <View
      className="w-[50px] rounded-full p-[3px]"
      style={{ backgroundColor: isOn ? colors.primary : colors.track }}
    >
      <Animated.View
        style={[
          { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE },
          { backgroundColor: 'white' },
          thumbStyle,
        ]}
      />
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const toggleValue = () => {
    playSelectionHaptic();
    onChange(!isOn);
  };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleValue}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}
