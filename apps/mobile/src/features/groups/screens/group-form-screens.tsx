import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';

import { GroupForm } from '../components/group-form';

export function NewGroupScreen() {
  return <GroupForm />;
}

export function EditGroupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { groups } = useAppSelector(selectSnapshot);
  // Read once, so that the sync after a deletion does not trigger the redirect.
  const [group] = useState(groups.find((candidate) => candidate.id === id));
  return group ? <GroupForm group={group} /> : <Redirect href="/groups" />;
}
