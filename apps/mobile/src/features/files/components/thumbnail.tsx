import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createImageSourceQuery } from '../lib/queries';

const sizeClassNames = {
  tile: 'h-tile w-tile',
  preview: 'h-20 w-20',
  large: 'h-40 w-full min-w-40',
};

type ThumbnailProps = {
  size?: keyof typeof sizeClassNames;
  /** Shows until the image has loaded, and stays if it cannot load. */
  fallback?: ReactNode;
};

/** Decorative: the control around it carries the label. */
export function UploadThumbnail({
  uploadId,
  ...props
}: ThumbnailProps & { uploadId: string }): ReactNode {
  const { data: source } = useQuery(createImageSourceQuery(uploadId));
  return <Thumbnail source={source} {...props} />;
}

/** For a photo that is still on the phone. */
export function LocalThumbnail({ uri, ...props }: ThumbnailProps & { uri: string }): ReactNode {
  return <Thumbnail source={{ uri }} {...props} />;
}

function Thumbnail({
  source,
  size = 'tile',
  fallback,
}: ThumbnailProps & { source: ImageSource | undefined }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-tile bg-muted ${sizeClassNames[size]}`}
    >
      {fallback}
      {source && <Image testID="thumbnail" source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
