import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import type {Position} from '../../../../domain/profiles/positions';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes} from '../../../styles/tokens';

const VIEW_BOX = {width: 172, height: 116};

/** Marker centres, attacking to the right. Central positions alternate between two rows so that none overlap. */
const MARKER_CENTRES = {
  GK: {left: '14%', top: '62%'},
  CB: {left: '27%', top: '39%'},
  FB: {left: '27%', top: '84%'},
  DM: {left: '40%', top: '62%'},
  CM: {left: '52%', top: '39%'},
  AM: {left: '67%', top: '62%'},
  W: {left: '73%', top: '16%'},
  ST: {left: '83%', top: '39%'},
} as const;

interface Props {
  positions: readonly Position[];
  renderMarker(position: Position): ReactNode;
}

/** A pitch as wide as its container, with a marker at each of `positions`. */
export default function Pitch({positions, renderMarker}: Props): ReactElement {
  return (
    <View style={styles.pitch}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <G fill="none" stroke={colors.track}>
          <Rect x={6} y={6} width={160} height={104} rx={3} />
          <Path d="M86 6v104M6 33.5h24v49H6M6 46.5h9v23H6M166 33.5h-24v49h24M166 46.5h-9v23h9" />
          <Circle cx={86} cy={58} r={15} />
        </G>
      </Svg>
      {positions.map(position => (
        <View
          key={position}
          style={[
            commonStyles.center,
            styles.marker,
            MARKER_CENTRES[position],
          ]}>
          {renderMarker(position)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
  },
});
