import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { drawOverviewDiagrams, drawQuestionFigures } from '../../content/figures';

const drawings = [
  ...Object.values(drawQuestionFigures()).map(({ svg }) => svg),
  ...Object.values(drawOverviewDiagrams()),
];

it('renders every drawing in react-native-svg without a warning or a parse error', () => {
  const warnSpy = jest.spyOn(console, 'warn');
  const onError = jest.fn();

  for (const xml of drawings) render(createElement(SvgXml, { xml, onError })).unmount();

  expect([...warnSpy.mock.calls, ...onError.mock.calls]).toEqual([]);
  warnSpy.mockRestore();
});
