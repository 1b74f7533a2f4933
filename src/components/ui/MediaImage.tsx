import {Image, type ImageProps} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useMediaUri} from '../../hooks/media/useMediaUri';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> {
  /** A stored media URL or a local file's URI. */
  url: string;
}

/** Fills its parent. It is cached by `url`, which unlike the viewer's ticket never changes. */
export default function MediaImage({
  url,
  ...imageProps
}: Props): ReactElement | null {
  const uri = useMediaUri(url);
  if (uri === null) {
    return null;
  }
  return (
    <Image
      {...imageProps}
      accessibilityLabel=""
      source={{uri, cacheKey: url}}
      recyclingKey={url}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}
