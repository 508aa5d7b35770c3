import type { Operator } from '@/services/services';

import { formatPostalAddress, type LegalDocument } from './legalDocument';

export function getImprint(operator: Operator): LegalDocument {
  return {
    title: 'Impressum',
    sections: [
      { heading: 'Anbieter nach §\u00A05 DDG', paragraphs: [formatPostalAddress(operator)] },
      { heading: 'Kontakt', paragraphs: [`E-Mail: ${operator.email}\nTelefon: ${operator.phone}`] },
      ...(operator.registration ? [{ heading: 'Weitere Angaben', paragraphs: [operator.registration] }] : []),
      {
        heading: 'Unabhängiges Angebot',
        paragraphs: ['Seeklar ist keine App einer Behörde oder eines Prüfungsausschusses.'],
      },
    ],
  };
}
