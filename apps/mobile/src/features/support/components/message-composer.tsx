import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { BareInput } from '@/shared/components/text-field';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

import { useFollowUpForm } from '../lib/use-ticket-forms';

export function MessageComposer({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useFollowUpForm(ticketId);
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const isOffline = useAppSelector(selectIsOffline);
  const isDisabled = isOffline || field.value.trim() === '';
  const errorMessage = fieldState.error?.message ?? form.errorMessage;
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <View className="flex-row items-end gap-2">
        <BareInput
          multiline
          aria-label={t('support.followUp')}
          placeholder={t('support.followUp')}
          value={field.value}
          onChangeText={field.onChange}
          // The form is reset after sending, which would discard text typed in the meantime.
          readOnly={form.isPending}
          className="max-h-32 min-h-11 rounded-input bg-muted px-4 py-2.5"
        />
        <Touchable
          aria-label={t('support.send')}
          aria-busy={form.isPending}
          disabled={isDisabled || form.isPending}
          onPress={() => form.submit()}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full bg-primary',
            isDisabled && 'opacity-40',
          )}
        >
          {form.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <ArrowUp size={22} color={colors.onPrimary} />
          )}
        </Touchable>
      </View>
      <DiscardGuard hasInput={form.isDirty} />
    </>
  );
}
