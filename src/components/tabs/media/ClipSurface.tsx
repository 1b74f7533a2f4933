import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Video from 'react-native-video';
import {commonStyles} from '../../../styles/commonStyles';
import {colors} from '../../../styles/tokens';

interface Props {
  uri: string;
  isPlaying: boolean;
  isMuted: boolean;
  onError(): void;
}

export default function ClipSurface({
  uri,
  isPlaying,
  isMuted,
  onError,
}: Props): ReactElement {
  const [source, setSource] = useState({uri});
  const [isLoaded, setIsLoaded] = useState(false);
  // A renewed ticket changes `uri`. A loaded clip keeps its source, so that playback does not restart.
  if (!isLoaded && source.uri !== uri) {
    setSource({uri});
  }
  const handleError = (): void => {
    setIsLoaded(false);
    if (source.uri === uri) {
      onError();
    }
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, commonStyles.center]}>
      <Video
        source={source}
        paused={!isPlaying || !isLoaded}
        muted={isMuted}
        repeat
        // A repeating clip would keep the display on indefinitely.
        preventsDisplaySleepDuringVideoPlayback={false}
        resizeMode="contain"
        // A muted clip leaves the user's music playing.
        disableFocus={isMuted}
        mixWithOthers={isMuted ? 'mix' : 'duck'}
        ignoreSilentSwitch="ignore"
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && <ActivityIndicator color={colors.muted} />}
    </View>
  );
}
