import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../dev/testing';
import { BarChart } from './BarChart';

test('labels each group with the value of every series', async () => {
  await renderWithProviders(
    <BarChart
      label="Fees"
      series={[
        { label: 'Earned', color: 'success' },
        { label: 'Paid', color: 'brandGold' },
      ]}
      groups={[{ label: 'May 2027', shortLabel: 'May', values: [720, 0] }]}
      formatValue={(value) => `${value} RWF`}
    />
  );

  expect(
    screen.getByLabelText('May 2027: Earned 720 RWF, Paid 0 RWF')
  ).toBeOnTheScreen();
});
