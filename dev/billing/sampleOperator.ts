import type { Operator } from '@/services/services';

export const SAMPLE_OPERATOR: Operator = {
  name: 'Beispielbetrieb (Testdaten)',
  address: 'Musterweg 1, 00000 Musterstadt',
  email: 'kontakt@example.org',
  phone: '+49 000 000000',
};
