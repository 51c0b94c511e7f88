import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/shared/theme/theme';

import { SheetBody } from './sheet-body';

const VIEWPORT_HEIGHT = 400;

function renderBody(contentHeight: number) {
  render(<SheetBody />, { wrapper: ThemeProvider });
  const body = screen.getByTestId('sheet-body');
  fireEvent(body, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(body, 'contentSizeChange', 360, contentHeight);
  return body;
}

const queryMoreButton = () => screen.queryByRole('button', { name: 'Show more' });

it('offers nothing more when the content fits', () => {
  renderBody(VIEWPORT_HEIGHT);

  expect(queryMoreButton()).toBeNull();
});

it('offers more while content is hidden', () => {
  renderBody(1000);

  expect(queryMoreButton()).toBeOnTheScreen();
});

it('offers nothing more at the end', () => {
  const body = renderBody(1000);

  fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: 1000 - VIEWPORT_HEIGHT } } });

  expect(queryMoreButton()).toBeNull();
});
