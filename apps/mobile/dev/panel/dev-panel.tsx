import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import { ListRow } from '@/shared/components/list-row';
import { Sheet } from '@/shared/components/sheet';

import { BillingSection } from './billing-section';
import { ConnectionsSection } from './connections-section';
import { PushSection } from './push-section';

export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Wrench} title="Dev panel" onPress={() => setIsOpen(true)} isLast />
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <ConnectionsSection />
          <BillingSection />
          <PushSection />
        </Sheet>
      )}
    </>
  );
}
