import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { SearchField } from '@/shared/components/search-field';
import { SectionHeader } from '@/shared/components/section-header';
import { foldSearchText } from '@/shared/lib/search-text';

import { FaqList } from '../components/faq-list';

export function FaqScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sections = Object.values(t('faq.sections', { returnObjects: true }))
    .map(({ title, entries }) => ({
      title,
      entries: Object.values(entries).filter(({ question, answer }) =>
        foldSearchText(question + answer).includes(foldSearchText(query)),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
  const contactAction = { label: t('faq.contact'), onPress: () => router.push('/support/new') };
  return (
    <Screen title={t('faq.title')}>
      <SearchField placeholder={t('faq.search')} value={query} onChangeText={setQuery} />
      {sections.map(({ title, entries }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <FaqList entries={entries} isExpandedByDefault={query.trim() !== ''} />
        </View>
      ))}
      {sections.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('faq.noMatch')}
          message={t('faq.noMatchHint')}
          action={contactAction}
        />
      ) : (
        <View className="mt-6">
          <Button variant="secondary" {...contactAction} />
        </View>
      )}
    </Screen>
  );
}
