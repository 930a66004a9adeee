import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

interface SideButtonProps extends PressableProps {
  icon: LucideIcon;
  label: string;
}

function SideButton({ icon: Icon, label, ...props }: SideButtonProps) {
  const { colors } = useTheme();
  const isOn = props['aria-checked'];
  return (
    <Touchable className="w-20 items-center gap-1" {...props}>
      <View
        className={clsx(
          'h-12 w-12 items-center justify-center rounded-full',
          isOn ? 'bg-primary' : 'bg-raised',
        )}
      >
        <Icon size={22} color={isOn ? colors.onPrimary : colors.text} />
      </View>
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
    </Touchable>
  );
}

interface CameraControlsProps {
  canCapture: boolean;
  isTorchOn: boolean;
  onCapture: () => void;
  onToggleTorch: () => void;
  onOpenLibrary: () => void;
}

export function CameraControls(props: CameraControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-around pt-3">
      <SideButton icon={Images} label={t('receipts.library')} onPress={props.onOpenLibrary} />
      <Touchable
        aria-label={t('receipts.shutter')}
        disabled={!props.canCapture}
        onPress={props.onCapture}
        className={clsx(
          'h-[76px] w-[76px] rounded-full border-[3px] border-text p-1',
          !props.canCapture && 'opacity-40',
        )}
      >
        <View className="flex-1 rounded-full bg-text" />
      </Touchable>
      <SideButton
        role="switch"
        aria-checked={props.isTorchOn}
        icon={Flashlight}
        label={t('receipts.torch')}
        onPress={props.onToggleTorch}
      />
    </View>
  );
}
