import { fillField, pressButton, renderApp, renderSignedInApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

jest.mock('expo-image-picker');

it('reopens a question that a restart interrupted at the camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
  await renderSignedInApp('/new-question');
  await fillField('Your question', 'The lamp is out');
  await pressButton('Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  await screen.unmountAsync();

  await renderApp();

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('The lamp is out');
});
