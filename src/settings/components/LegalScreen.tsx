import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import type { LegalDocument } from '../legal/legalDocument';

export function LegalScreen({ document }: { document: LegalDocument }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={document.title} />}>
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
    </Screen>
  );
}
