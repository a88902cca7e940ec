import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { Figure } from '../../src/components/Figure';
import { lightTheme } from '../../src/theme';

test('a unit has its number’s line height, or Android would crop the number', () => {
  render(
    <ThemeProvider theme={lightTheme}>
      <Figure label="Best" value="84" unit="km/h" />
    </ThemeProvider>,
  );
  expect(screen.getByText('km/h')).toHaveStyle({
    lineHeight: lightTheme.fonts.displaySmall.lineHeight,
  });
});
