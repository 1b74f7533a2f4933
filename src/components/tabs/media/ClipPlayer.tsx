import {useIsFocused} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClipPlayback} from '../../../hooks/media/useClipPlayback';
import {useLoadFailure} from '../../../hooks/media/useLoadFailure';
import {useMediaUri} from '../../../hooks/media/useMediaUri';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import {formatClipDuration} from '../../../utils/formatMedia';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import ClipSurface from './ClipSurface';
import MediaFailure from './MediaFailure';

interface Props {
  url: string;
  durationSec: number | null;
}

export default function ClipPlayer({url, durationSec}: Props): ReactElement {
  const {t} = useTranslation();
  const uri = useMediaUri(url);
  const isFocused = useIsFocused();
  const {isPlaying, isMuted, togglePlaying, toggleMuted} = useClipPlayback(url);
  const {hasFailed, reportFailure, retry} = useLoadFailure(uri);
  if (hasFailed) {
    return <MediaFailure onRetry={retry} />;
  }
  return (
    <>
      {/* A phone has few video decoders, so a covered screen releases its players. */}
      {isFocused && uri !== null && (
        <ClipSurface
          uri={uri}
          isPlaying={isPlaying}
          isMuted={isMuted}
          onError={reportFailure}
        />
      )}
      <Touchable
        aria-label={t(isPlaying ? 'media.pause' : 'media.play')}
        onPress={togglePlaying}
        style={StyleSheet.absoluteFill}>
        <Row gap="xs" style={styles.badge}>
          <Icon glyph={isPlaying ? Pause : Play} size="small" isFilled />
          {durationSec !== null && (
            <Typography variant="captionStrong">
              {formatClipDuration(Math.max(durationSec, 1))}
            </Typography>
          )}
        </Row>
      </Touchable>
      {isPlaying && (
        <Touchable
          aria-label={t(isMuted ? 'media.unmute' : 'media.mute')}
          onPress={toggleMuted}
          style={[commonStyles.center, styles.soundButton]}>
          <View style={styles.soundIcon}>
            <Icon glyph={isMuted ? VolumeX : Volume2} size="inline" />
          </View>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    minHeight: sizes.tag,
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
  },
  soundButton: {position: 'absolute', right: 0, bottom: 0},
  soundIcon: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
