import { mockCameraPermission, mockDocument, mockPhoto, pickedPhoto } from '@test/native-files';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { deleteCachedFiles } from '@/shared/session/account-files';

import { launchPicker, recoverPendingPhoto } from './pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

describe('photos', () => {
  it('re-encodes a HEIC photo as JPEG', async () => {
    const { saveAsync } = mockPhoto([300_000]);
    const { file } = await launchPicker('camera');
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(file).toMatchObject({
      contentType: 'image/jpeg',
      name: expect.stringMatching(/\.jpg$/),
    });
  });

  it('shrinks the longer side until the photo is at most 1 MB', async () => {
    const { resize } = mockPhoto([1_800_000, 1_000_001, 700_000]);
    const { file } = await launchPicker('gallery');
    expect(resize).toHaveBeenLastCalledWith({ height: 1200 });
    expect(file?.sizeBytes).toBe(700_000);
  });

  it('does not open the camera without the permission', async () => {
    mockCameraPermission(false);
    expect(await launchPicker('camera')).toEqual({ problem: 'cameraDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a gallery that the system refuses to open', async () => {
    const refusal = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValue(refusal);
    expect(await launchPicker('gallery')).toEqual({ problem: 'galleryDenied' });
  });

  it('reports no problem when the member closes the camera', async () => {
    mockCameraPermission(true);
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await launchPicker('camera')).toEqual({});
  });

  it('recovers the photo of a destroyed activity', async () => {
    mockPhoto([500]);
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pickedPhoto);
    expect(await recoverPendingPhoto()).toMatchObject({ sizeBytes: 500 });
  });
});

describe('PDFs', () => {
  it('keeps the name of the file', async () => {
    mockDocument('Квитанция №5.pdf');
    expect((await launchPicker('pdf')).file?.name).toBe('Квитанция №5.pdf');
  });

  it.each(['plain text', ''])('refuses the content "%s" under a .pdf name', async (content) => {
    mockDocument('renamed.pdf', content);
    expect(await launchPicker('pdf')).toEqual({ problem: 'notPdf' });
  });

  (Platform.OS === 'ios' ? it : it.skip)('leaves no copy on iOS after sign-out', async () => {
    const pickedUri = mockDocument('scan.pdf');
    const { file } = await launchPicker('pdf');

    await deleteCachedFiles();

    expect([pickedUri, file!.uri].filter((uri) => new File(uri).exists)).toEqual([]);
  });

  it('refuses a file one byte over 10 MB', async () => {
    mockDocument('scan.pdf', new Uint8Array(10 * 1024 * 1024 + 1));
    expect(await launchPicker('pdf')).toEqual({ problem: 'tooLarge' });
  });
});
