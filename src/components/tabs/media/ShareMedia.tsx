import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Share} from '../../../../domain/feed/types';
import {colors, radii} from '../../../styles/tokens';
import ClipPlayer from './ClipPlayer';
import SharePhoto from './SharePhoto';

const DEFAULT_ASPECT_RATIO = 16 / 10;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

interface Props {
  share: Pick<Share, 'kind' | 'mediaUrl'> &
    Partial<Pick<Share, 'durationSec' | 'aspectRatio'>>;
}

/** A photo or clip, in a frame that has its final size before the media loads. */
export default function ShareMedia({
  share: {kind, mediaUrl, durationSec = null, aspectRatio},
}: Props): ReactElement | null {
  if (kind === 'text') {
    return null;
  }
  const frameRatio = Math.min(
    Math.max(aspectRatio ?? DEFAULT_ASPECT_RATIO, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <View style={[styles.frame, {aspectRatio: frameRatio}]}>
      {/* The keys reset the player and the error state when a list recycles the row. */}
      {mediaUrl !== null && kind === 'photo' && (
        <SharePhoto
          key={mediaUrl}
          url={mediaUrl}
          isCropped={Boolean(aspectRatio)}
        />
      )}
      {mediaUrl !== null && kind === 'video' && (
        <ClipPlayer key={mediaUrl} url={mediaUrl} durationSec={durationSec} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
