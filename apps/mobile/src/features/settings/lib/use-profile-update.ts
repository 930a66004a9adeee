import { useServerAction } from '@/ledger/use-server-action';
import { type ProfileUpdate, useUpdateProfileMutation } from '@/shared/api/generated';

/** `saveProfile` resolves to whether the change was stored. A failure shows a toast. */
export function useProfileUpdate() {
  const action = useServerAction({ showsErrorToast: true });
  const [updateProfile, { originalArgs }] = useUpdateProfileMutation();
  const saveProfile = async (profileUpdate: ProfileUpdate) =>
    (await action.run(() => updateProfile({ profileUpdate }).unwrap())) !== null;
  return {
    saveProfile,
    isPending: action.isPending,
    /** The fields that are being saved, so that a control can show them at once. */
    pendingUpdate: action.isPending ? originalArgs?.profileUpdate : undefined,
  };
}
