import { pressButton, renderSignedInApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { createFakePushGateway } from './fake-push-gateway';

it('shows a local event as a banner that leads to the record', async () => {
  await renderSignedInApp('/', {}, { pushGateway: createFakePushGateway(500) });

  await pressButton(/^New accrual/);

  expect(await screen.findByText('Why this amount')).toBeOnTheScreen();
});
