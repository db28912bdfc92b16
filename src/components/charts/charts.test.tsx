import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { BarChart } from './BarChart';
import { DonutChart } from './DonutChart';
import { LineChart } from './LineChart';

function layOutChart() {
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 326 } } });
}

it('selects the pressed group of a bar chart', () => {
  const onSelect = jest.fn();
  const groups = [
    { label: 'Jan', values: [100, 50] },
    { label: 'Feb', values: [80, 90] },
  ];
  renderComponent(
    <BarChart
      accessibilityLabel="Cash flow"
      groups={groups}
      colors={['green', 'blue']}
      onSelect={onSelect}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Feb' }));

  expect(onSelect).toHaveBeenCalledWith(1);
});

it('labels the axis of a bar chart in millions', () => {
  renderComponent(
    <BarChart
      accessibilityLabel="Cash flow"
      groups={[{ label: 'Jan', values: [290_000_000] }]}
      colors={['green']}
    />,
  );
  layOutChart();
  expect(screen.getByText('€1.5M')).toBeOnTheScreen();
});

it('opens a donut slice from its legend row', () => {
  const onPress = jest.fn();
  const slices = [
    { label: 'Groceries', cents: 7500, color: 'orange' as const, onPress },
    { label: 'Other', cents: 2500, color: 'other' as const },
  ];
  renderComponent(
    <DonutChart
      accessibilityLabel="Expenses"
      slices={slices}
      totalCents={10_000}
      caption="in 2026"
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Groceries, €75, 75%' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('labels the only, negative, point of a line chart', () => {
  renderComponent(
    <LineChart
      accessibilityLabel="Surplus"
      xTicks={[]}
      series={[{ color: 'blue', labelledPoint: 'last', points: [{ x: 2026, cents: -123_400 }] }]}
    />,
  );
  layOutChart();
  expect(screen.getByText('−€1,234')).toBeOnTheScreen();
});

it('keeps the text alternative of a line chart without data', () => {
  renderComponent(<LineChart accessibilityLabel="Surplus" xTicks={[]} series={[]} />);
  layOutChart();
  expect(screen.getByRole('img', { name: 'Surplus' })).toBeOnTheScreen();
});
