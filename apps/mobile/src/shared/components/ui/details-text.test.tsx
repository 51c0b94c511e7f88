import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/shared/format/text';
import { ThemeProvider } from '@/shared/theme/theme';

import { DetailsText } from './details-text';

function renderLines(lineCount: number, content = joinDetails('Plot 12', '600 m²', '5 кВт·ч')) {
  render(<DetailsText>{content}</DetailsText>, { wrapper: ThemeProvider });
  const text = screen.getByText(/Plot 12/);
  const height = lineCount * StyleSheet.flatten(text.props.style).lineHeight;
  fireEvent(text, 'layout', { nativeEvent: { layout: { height } } });
  return text.props.children;
}

it('keeps details that fit on one line', () => {
  expect(renderLines(1)).not.toContain('\n');
});

it('moves the last detail to its own line when the details wrap', () => {
  expect(renderLines(2)).toBe('Plot 12\u00A0· 600 m²\n5 кВт·ч');
});

it('gives each detail a line when two lines are too few', () => {
  expect(renderLines(3)).toBe('Plot 12\n600 m²\n5 кВт·ч');
});

it('keeps a middle dot that a user has typed', () => {
  expect(renderLines(2, 'Plot 12 · street light')).toBe('Plot 12 · street light');
});
