import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import type { LegalDocument } from '../legal/legalDocument';

type LegalScreenProps = { document: LegalDocument; children?: ReactNode };

export function LegalScreen({ document, children }: LegalScreenProps): ReactNode {
  // The paywall sets this parameter, because iOS presents every screen above a sheet as a sheet.
  const isSheet = useLocalSearchParams().presentation === 'sheet';
  return (
    <Screen presentation={isSheet ? 'sheet' : 'full'} header={<ScreenHeader title={document.title} />}>
      {document.sections.map(({ heading, paragraphs }) => (
        // A focusable section lets a hardware keyboard scroll the text.
        <Card key={heading} tabIndex={0}>
          <Text variant="bodyStrong" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      {children}
    </Screen>
  );
}
