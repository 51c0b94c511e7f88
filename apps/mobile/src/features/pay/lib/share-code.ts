import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type Svg from 'react-native-svg';

import { EXPORT_DIRECTORY_NAME } from '@/shared/session/account-files';

/** Hands the drawn code to the share sheet as a PNG, because a phone cannot scan its own screen. */
export async function shareCode(svg: Svg, fileName: string): Promise<void> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await Sharing.shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
