import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { chooseFile } from './attachments';
import type { Board } from './board';

/** Adds a day register to plot 12. Its reading is dated in the past, since one dated today closes the day. */
export async function putMeter(board: Board, lastValue: string, serial = '04418273') {
  await board.put('meters', {
    externalId: serial,
    plotExternalId: '12',
    type: 'electricity_day',
    serial,
  });
  await board.put('readings', {
    externalId: serial,
    meterExternalId: serial,
    value: lastValue,
    date: '2025-12-25',
  });
}

/** Picks a noisy PNG of several megabytes, which the app has to compress. */
export async function pickPhoto(page: Page, buttonName = 'Gallery') {
  const image = new PNG({ width: 2400, height: 1800 });
  let state = 1;
  image.data.forEach((_, index) => {
    state = (state * 48271) % 2147483647;
    image.data[index] = index % 4 === 3 ? 255 : state % 256;
  });
  const buffer = PNG.sync.write(image, { deflateLevel: 0, filterType: 0 });
  await chooseFile(page, buttonName, 'meter.png', buffer);
}
