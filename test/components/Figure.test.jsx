import { render, screen, within } from '@testing-library/react-native';
import { Figure } from '../../src/components/Figure';

test('a unit stands outside its number’s text, where Android cannot crop the number', () => {
  render(<Figure label="Best" value="84" unit="km/h" />);
  expect(within(screen.getByText(/84/)).queryByText('km/h')).toBeNull();
});
