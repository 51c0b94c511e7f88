import type Svg from 'react-native-svg';

const IMAGE_SIZE = 900;

/** The preview has no share sheet, and downloads the PNG. */
export async function shareCode(svg: Svg, fileName: string): Promise<void> {
  const base64 = await new Promise<string>((resolve) =>
    svg.toDataURL(resolve, { width: IMAGE_SIZE, height: IMAGE_SIZE }),
  );
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = fileName;
  link.click();
}
