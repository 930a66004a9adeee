import { useAppSelector } from '@/ledger/hooks';
import { selectLatestRows } from '@/ledger/selectors/transactions';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { showErrorToast } from '@/shared/components/toast';

import { firePush, standInPush } from '../stand-ins/push';

async function fireTestPush(transactionId: string | undefined): Promise<void> {
  if ((await standInPush.requestPermission()) !== 'granted') {
    showErrorToast('Notifications are not permitted');
    return;
  }
  await firePush({
    title: 'Test push',
    body: 'Tap to open the latest transaction.',
    data: { kind: 'new_transactions', transactionId },
  });
}

export function PushSection() {
  const latestId = useAppSelector((state) => selectLatestRows(state, 1)[0]?.id);
  return (
    <>
      <SectionHeader title="Push" />
      <ListRow title="Fire a push" onPress={() => fireTestPush(latestId)} isLast />
    </>
  );
}
