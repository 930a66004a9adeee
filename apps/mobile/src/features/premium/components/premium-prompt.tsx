import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { premiumPromptClosed } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';

import { PremiumCard } from './premium-card';

const KNOWN_LIMITS = ['connections', 'groups', 'history', 'charts', 'notifications'] as const;

export function PremiumPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const limit = useAppSelector((state) => state.status.premiumPromptLimit);
  if (limit === null) return null;

  // A newer server can name a limit that this version does not know.
  const key = KNOWN_LIMITS.find((knownLimit) => knownLimit === limit) ?? 'other';
  const closePrompt = () => dispatch(premiumPromptClosed());
  const openPremium = () => {
    closePrompt();
    router.push('/premium');
  };
  return (
    <Sheet
      title={t('premium.title')}
      onClose={closePrompt}
      footer={
        <>
          <Button label={t('premium.prompt.open')} onPress={openPremium} />
          <Button variant="plain" label={t('premium.prompt.later')} onPress={closePrompt} />
        </>
      }
    >
      <PremiumCard
        title={t(`premium.prompt.${key}.title`)}
        subtitle={t(`premium.prompt.${key}.benefit`)}
      />
      <AppText variant="label" tone="secondary" className="mt-4 text-center">
        {t(`premium.prompt.${key}.limit`)}
      </AppText>
    </Sheet>
  );
}
