import { hyphenateCompounds } from '@/ui/hyphenation';

describe('hyphenateCompounds', () => {
  it('marks every joint of a compound', () => {
    expect(hyphenateCompounds('Sportbootführerschein See')).toBe('Sportboot\u00ADführer\u00ADschein See');
  });

  it('leaves an inflected prefix whole', () => {
    expect(hyphenateCompounds('Die Theorien des Führers')).toBe('Die Theorien des Führers');
  });

  it('adds no second soft hyphen', () => {
    expect(hyphenateCompounds('Nutzungs\u00ADbedingungen')).toBe('Nutzungs\u00ADbedingungen');
  });
});
