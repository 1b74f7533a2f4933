import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../styles/tokens';
import Row from './Row';
import Typography from './Typography';

const SIZES = {
  header: {mark: 26, text: {fontSize: 22, lineHeight: 28}},
  hero: {mark: 46, text: {fontSize: 38, lineHeight: 48, letterSpacing: -1.2}},
};

export default function Logo({
  size = 'header',
}: {
  size?: keyof typeof SIZES;
}): ReactElement {
  const {mark, text} = SIZES[size];
  return (
    <Row accessible role="img" aria-label="Verkaç">
      <Svg width={mark} height={mark} viewBox="0 0 48 48">
        <Path d="M1.5 6h11l15 36h-11z" fill={colors.ink} />
        <Circle cx={29.8} cy={34.2} r={2.8} fill={colors.accent} />
        <Circle cx={33.6} cy={25.4} r={4.2} fill={colors.accent} />
        <Circle cx={39.3} cy={12.7} r={7.2} fill={colors.accent} />
      </Svg>
      <Typography variant="hero" allowFontScaling={false} style={text}>
        verkaç
      </Typography>
    </Row>
  );
}
