import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Stand-ins for the phone's pickers. A test file that uses them starts with:
//   jest.mock('expo-document-picker');
//   jest.mock('expo-image-picker');
//   jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

export const pickedPhoto = {
  canceled: false as const,
  assets: [{ uri: 'file:///camera/IMG_0001.HEIC', width: 0, height: 0 }],
};

let fileCount = 0;

function createCacheFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, `picked-${++fileCount}`);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export function mockCameraPermission(granted: boolean) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

/** The camera and the gallery return a portrait photo, whose encodings have `encodedSizes` in turn. */
export function mockPhoto(encodedSizes = [1000]) {
  mockCameraPermission(true);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(pickedPhoto);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(pickedPhoto);
  const remainingSizes = [...encodedSizes];
  const saveAsync = jest.fn(async () =>
    createCacheFile(new Uint8Array(remainingSizes.shift() ?? 1)),
  );
  const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  Object.assign(ImageManipulator, { manipulate: () => context });
  return { resize: context.resize, saveAsync };
}

export function mockDocument(name: string, content: string | Uint8Array = '%PDF-1.7') {
  const { uri } = createCacheFile(content);
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, mimeType: 'application/pdf', lastModified: 0 }],
  });
  return uri;
}
