import { render, screen } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';

import { VectorImage } from '@/ui/VectorImage';

it('decodes numeric character references', () => {
  render(<VectorImage svg='<svg viewBox="0 0 360 180"><text>S&#252;d</text></svg>' />);

  expect(screen.UNSAFE_getByType(SvgXml).props.xml).toContain('<text>Süd</text>');
});
