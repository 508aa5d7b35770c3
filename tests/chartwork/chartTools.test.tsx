import { act, renderHook } from '@testing-library/react-native';

import { useChartTools } from '@/chartwork/hooks/useChartTools';

const OPEN_WATER = { latitude: 54.56, longitude: 6.23 };
const SCALE = 1;

function drawLine(start, end) {
  const onChange = jest.fn();
  const { result } = renderHook(() => useChartTools([], [], onChange));
  act(() => result.current.toggleTool('line'));
  act(() => result.current.tapChart(start, SCALE));
  act(() => result.current.tapChart(end, SCALE));
  return onChange;
}

it('adds a line between two taps', () => {
  expect(drawLine(OPEN_WATER, { latitude: 54.56, longitude: 6.28 })).toHaveBeenCalledTimes(1);
});

it('adds no line for a double tap on open water', () => {
  expect(drawLine(OPEN_WATER, { latitude: 54.5601, longitude: 6.2301 })).toHaveBeenCalledTimes(0);
});
