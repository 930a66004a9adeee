import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useUpdateProfileMutation } from '@/shared/api/generated';
import { useGateways } from '@/shared/gateways/gateways';
import { getLanguage } from '@/shared/i18n/i18n';

/** The server writes e-mails and notifications in the language that it has stored. */
function useLanguageUpload(): void {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const storedLanguage = useAppSelector((state) => selectUser(state).language);
  const isOffline = useAppSelector(selectIsOffline);
  const [updateProfile] = useUpdateProfileMutation();

  // `storedLanguage` is not an effect dependency: two phones in different languages would
  // overwrite each other in a loop.
  const uploadLanguage = useEffectEvent(async () => {
    const language = getLanguage();
    if (language === storedLanguage) return;
    const { data } = await updateProfile({ profileUpdate: { language } });
    if (data) await dispatch(syncLedger());
  });

  useEffect(() => {
    if (!isOffline) void uploadLanguage();
  }, [i18n.language, isOffline]);
}

/** Exports, statements and receipt photos hold the user's data, so sign-out erases them. */
function useFileCleanup(): void {
  const { fileSharing } = useGateways();
  useEffect(() => () => fileSharing.deleteCachedFiles(), [fileSharing]);
}

export function ProfileEffects() {
  useLanguageUpload();
  useFileCleanup();
  return null;
}
