import type { Operator } from '@/services/services';

export type LegalDocument = { title: string; sections: { heading: string; paragraphs: string[] }[] };

export function formatPostalAddress({ name, address }: Operator): string {
  return [name, ...address.split(',').map((line) => line.trim())].join('\n');
}
