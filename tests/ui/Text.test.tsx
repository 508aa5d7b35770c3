import { render, screen } from '@testing-library/react-native';

import { WidthClassContext } from '@/ui/compactLayout';
import * as hyphenation from '@/ui/hyphenation';
import { Text } from '@/ui/Text';

function renderMixedChildren(widthClass) {
  render(
    <WidthClassContext value={widthClass}>
      <Text testID="text">
        {2} Kardinalzeichen im <Text>Fahrwasser</Text>
      </Text>
    </WidthClassContext>,
  );
}

it('hyphenates mixed children in the compact layout', () => {
  renderMixedChildren('compact');

  expect(screen.getByTestId('text')).toHaveTextContent(
    '2 Kar\u00ADdi\u00ADnal\u00ADzei\u00ADchen im Fahr\u00ADwas\u00ADser',
  );
});

it('does not hyphenate in the regular layout', () => {
  const hyphenateChildren = jest.spyOn(hyphenation, 'hyphenateChildren');
  renderMixedChildren('regular');

  expect(screen.getByTestId('text')).toHaveTextContent('2 Kardinalzeichen im Fahrwasser');
  expect(hyphenateChildren).not.toHaveBeenCalled();
});
