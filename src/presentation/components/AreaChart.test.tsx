import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import { AreaChart } from './AreaChart';

// LineChart leaves timeouts running after it is unmounted.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderChart(values: (number | null)[]): void {
  render(
    <GestureHandlerRootView>
      <AreaChart
        label="Temperature"
        values={values}
        axisLabels={[]}
        formatValue={value => `${value} °C`}
        describeValue={index => `Value ${index}`}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 280 } } });
}

test('selects the newest value that is no gap', () => {
  renderChart([20, 21, null]);

  expect(screen.getByText('Value 1')).toBeOnTheScreen();
});

test('labels an axis that includes temperatures below zero', () => {
  renderChart([-1.5, 3]);

  const labels = screen.getAllByText(/°C/, { includeHiddenElements: true });

  expect(labels.flatMap(label => label.children)).toEqual(['4 °C', '1 °C', '-2 °C']);
});

// A browser skips a malformed path, but Android's SVG parser throws.
test.each([
  [[20]],
  [[20, 20]],
  [[null, 20, null]],
  [[20, null, 21, null, null, 22, 23]],
  [[-1.5, 3, null, null]],
])('draws only well-formed paths for %j', values => {
  renderChart(values);

  const pathData = screen.UNSAFE_getAllByType(Path).map(path => path.props.d as string);

  expect(pathData.filter(data => !/^(M[\d.]+ [\d.]+ *(L[\d.]+ [\d.]+ *)*)?$/.test(data))).toEqual(
    [],
  );
});
