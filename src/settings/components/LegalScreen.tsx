import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { HyphenatedText } from '@/ui/HyphenatedText';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import type { LegalDocument } from '../legal/legalDocument';

export function LegalScreen({ document }: { document: LegalDocument }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={document.title} />}>
      {document.sections.map(({ heading, paragraphs }) => (
        // A focusable section lets a hardware keyboard scroll the text.
        <Card key={heading} tabIndex={0}>
          <HyphenatedText variant="bodyStrong" role="heading">
            {heading}
          </HyphenatedText>
          {paragraphs.map((paragraph) => (
            <HyphenatedText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </HyphenatedText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
