import { useState } from 'react';
import { View } from 'react-native';

import { useAppSelector, useHttpClient } from '@/ledger/hooks';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Chip, ChipRow } from '@/shared/components/chip';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';

const COMMANDS = [
  {
    title: 'Add a −¥1,280 purchase',
    path: 'transactions',
    body: { amountJpy: -1_280, payee: 'まいばすけっと', merchantCode: '5411' },
  },
  {
    title: 'Add a −¥150,000 withdrawal',
    path: 'transactions',
    body: { amountJpy: -150_000, payee: '振込 サクラフドウサン' },
  },
  { title: 'Start maintenance', path: 'maintenance' },
  { title: 'Force a login error', path: 'login-error' },
];

export function ConnectionsSection() {
  const http = useHttpClient();
  const action = useServerAction();
  const connections = useAppSelector(selectConnections);
  const [selectedId, setSelectedId] = useState<string>();
  const connection = connections.find(({ id }) => id === selectedId) ?? connections[0];
  return (
    <View>
      <SectionHeader title="Connections" right={<AppText>{connection?.status}</AppText>} />
      <AppText variant="meta" tone="secondary">
        Institutions: demo / demo-password{'\n'}Copy Links: ledger@example.com / ledger-password
      </AppText>
      <ChipRow>
        {connections.map(({ id, institutionName }) => (
          <Chip
            key={id}
            role="radio"
            label={institutionName}
            isSelected={id === connection?.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ChipRow>
      {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
      {connection &&
        COMMANDS.map(({ title, path, body }) => (
          <ListRow
            key={title}
            title={title}
            hasChevron={false}
            onPress={() =>
              action.run(() => http.post(`/dev/connections/${connection.id}/${path}`, body))
            }
          />
        ))}
    </View>
  );
}
