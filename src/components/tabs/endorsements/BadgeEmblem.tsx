import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {AttributeScore} from '../../../../domain/endorsements/playStyle';
import {commonStyles} from '../../../styles/commonStyles';
import {colors} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import {ATTRIBUTE_ICONS} from './attributeIcons';

const EMBLEM_SIZE = 40;

/** The attribute's icon on a hexagon in the badge's metal, or in grey before bronze. */
export default function BadgeEmblem({
  score: {attribute, badge},
}: {
  score: AttributeScore;
}): ReactElement {
  const color = colors[badge === 'none' ? 'track' : badge];
  return (
    <View aria-hidden>
      <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} viewBox="0 0 36 36">
        <Path
          d="M18 2.5 31.5 10.2v15.6L18 33.5 4.5 25.8V10.2z"
          fill={color}
          stroke={color}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, commonStyles.center]}>
        <Icon
          glyph={ATTRIBUTE_ICONS[attribute]}
          color={badge === 'none' ? 'body' : 'canvas'}
          isBold
        />
      </View>
    </View>
  );
}
