import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectPreferences, updatePreferences } from '@/ledger/preferences/preferences-slice';
import { SectionHeader } from '@/shared/components/section-header';

import { OptionRow } from './option-row';

const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <OptionRow
        icon={Languages}
        title={t('settings.display.language')}
        // Language names are not translated, so that they stay readable in any current language.
        options={[
          { value: 'system', label: t('settings.display.system') },
          { value: 'ja', label: '日本語' },
          { value: 'en', label: 'English' },
        ]}
        value={preferences.language}
        onSelect={(language) => dispatch(updatePreferences({ language }))}
      />
      <OptionRow
        icon={SunMoon}
        title={t('settings.display.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.display.${value}`) }))}
        value={preferences.theme}
        onSelect={(theme) => dispatch(updatePreferences({ theme }))}
        isLast
      />
    </>
  );
}
