import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';

import type { LegalSection } from '../lib/legal-document';

export function LegalSections({ sections }: { sections: LegalSection[] }) {
  return sections.map(({ heading, body }, index) => (
    <View key={heading} className="mt-6 gap-1.5">
      <AppText role="heading" variant="bodyStrong">{`${index + 1}. ${heading}`}</AppText>
      <AppText selectable tone="secondary">
        {body}
      </AppText>
    </View>
  ));
}
