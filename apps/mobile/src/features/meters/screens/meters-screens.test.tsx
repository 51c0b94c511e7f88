import { buildPlot } from '@test/fixtures';
import { buildMeter, buildReading, getPastDate, mockMeter } from '@test/meter-fixtures';
import { mockJson } from '@test/mock-server';
import { pressButton, renderSignedInApp, setOnline, waitForSavedCache } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('Meters', () => {
  it('lists the day register before the night one, whatever their order in the response', async () => {
    const night = buildMeter({ id: 'night', type: 'electricity_night' });
    mockJson('get', '/meters', { items: [night, buildMeter()] });
    await renderSignedInApp('/meters');

    const titles = await screen.findAllByText(/^Electricity/);

    expect(titles.map((title) => title.props.children)).toEqual([
      'Electricity, day',
      'Electricity, night',
    ]);
  });

  it('offers no submission for a replaced meter', async () => {
    mockMeter({ archived: true });
    await renderSignedInApp('/meters');

    expect(await screen.findByText('Replaced')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Submit reading/ })).toBeNull();
  });

  it('lists the plots without meters together', async () => {
    const otherPlots = ['7', '8'].map((number) => buildPlot({ id: `plot-${number}`, number }));
    mockJson('get', '/plots', { items: [buildPlot(), ...otherPlots] });
    mockMeter();
    await renderSignedInApp('/meters');

    expect(await screen.findByRole('heading', { name: 'Plots 7, 8' })).toBeOnTheScreen();
    expect(screen.getAllByText('No meters registered, ask the board')).toHaveLength(1);
  });

  it('opens a prefilled question when there are no meters', async () => {
    await renderSignedInApp('/meters');

    expect(await screen.findByText('No meters registered, ask the board')).toBeOnTheScreen();
    await pressButton('Write to the board');

    expect(await screen.findByDisplayValue('Plot 12: register a meter')).toBeOnTheScreen();
  });
});

describe('History', () => {
  const url = 'http://files.test/photo.jpg?signature=1';

  it("shows the board's reason for a rejection", async () => {
    mockMeter({}, [buildReading({ status: 'rejected', reason: 'Does not match the meter' })]);
    await renderSignedInApp('/meters/meter-1');

    expect(await screen.findByText('Does not match the meter')).toBeOnTheScreen();
  });

  it('describes the chart in words', async () => {
    mockMeter({}, [buildReading({ date: '2020-12-25', consumption: '170' })]);
    await renderSignedInApp('/meters/meter-1');

    expect(await screen.findByRole('img', { name: /Dec.2020: 170.kWh/ })).toBeOnTheScreen();
  });

  it('opens a photo on the whole screen, and from there in the browser', async () => {
    mockMeter({}, [buildReading({ photoId: 'upload-1', date: getPastDate(1) })]);
    mockJson('get', '/uploads/upload-1/url', { url });
    await renderSignedInApp('/meters/meter-1');

    await pressButton(/Yesterday/);
    await pressButton('Open in the browser');

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(url));
  });

  it('caches a thumbnail by its upload id, not by its signed link', async () => {
    mockMeter({}, [buildReading({ photoId: 'upload-1' })]);
    mockJson('get', '/uploads/upload-1/url', { url });
    await renderSignedInApp('/meters/meter-1');

    expect(await findThumbnail()).toHaveProp('source', { uri: url, cacheKey: 'upload-1' });
  });

  it('shows a cached thumbnail without a network', async () => {
    Object.assign(Image, {
      getCachePathAsync: jest.fn().mockResolvedValueOnce('/images/upload-1'),
    });
    mockMeter({}, [buildReading({ photoId: 'upload-1' })]);
    await renderSignedInApp('/meters');
    await waitForSavedCache('"photoId"');
    setOnline(false);

    await pressButton(/^Electricity/);

    expect(await findThumbnail()).toHaveProp('source', { uri: 'file:///images/upload-1' });
  });

  it('says so when the meter is no longer in the account', async () => {
    await renderSignedInApp('/meters/meter-1');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

function findThumbnail() {
  return screen.findByTestId('thumbnail', { includeHiddenElements: true });
}
