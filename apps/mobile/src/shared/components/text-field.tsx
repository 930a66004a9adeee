import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText, MAX_FONT_SCALE } from './app-text';
import { IconButton } from './icon-button';
import { CanOpenKeyboardContext } from './overlay';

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
export function BareInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const { className, autoFocus, ref, ...inputProps } = props;
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const canOpenKeyboard = useContext(CanOpenKeyboardContext);
  // iOS applies `selectTextOnFocus` in the `focus` command only, not with the native `autoFocus`.
  const [isFocusDeferred] = useState(autoFocus && (!canOpenKeyboard || props.selectTextOnFocus));
  useEffect(() => {
    if (isFocusDeferred && canOpenKeyboard) input.current?.focus();
  }, [isFocusDeferred, canOpenKeyboard]);
  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !isFocusDeferred}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      // Android paints the selection in this very color, which would hide the selected text.
      selectionColor={Platform.OS === 'android' ? colors.track : colors.primary}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      // Tailwind's base styles give an empty input a gray text color of higher specificity.
      className={clsx('min-w-0 flex-1 text-[16px] !text-text outline-none', className)}
      {...inputProps}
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
          accessibilityHint={note}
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
