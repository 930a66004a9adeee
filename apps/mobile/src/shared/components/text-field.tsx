import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText, MAX_FONT_SCALE } from './app-text';
import { IconButton } from './icon-button';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  prefix?: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

/** The text input's own styling, without a label or a frame. */
export function BareInput({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.primary}
      keyboardAppearance={scheme}
      className={clsx('min-w-0 flex-1 text-[16px] text-text outline-none', className)}
      {...props}
    />
  );
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, prefix, isPassword, onFocus, onBlur, ...inputProps } = props;
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusBorderClass = isFocused ? 'border-primary' : 'border-transparent';
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-input border-[1.5px] bg-muted pl-4',
          isPassword ? 'pr-1.5' : 'pr-4',
          error ? 'border-danger' : focusBorderClass,
        )}
      >
        {prefix !== undefined && <AppText variant="bodyStrong">{prefix}</AppText>}
        <BareInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline ? 'min-h-28 py-3.5' : 'min-h-[50px]'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="secondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="meta"
          tone={error ? 'danger' : 'secondary'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
