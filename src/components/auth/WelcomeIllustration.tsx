import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {colors, fonts} from '../../styles/tokens';

const STRIPE_OFFSETS = [-52, 52, 156, 260, 364, 468];
const PLAYERS = [
  {x: 85, y: 156, shirtNumber: '8'},
  {x: 191, y: 327, shirtNumber: '10'},
];
const BALL_PATCH_ANGLES = [0, 72, 144, 216, 288];
const MIN_HEIGHT = 200;

/** A tactics board that shows a one-two ("ver-kaç"). It fills the free height. */
export default function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 450"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.canvas} stopOpacity={0.8} />
            <Stop offset="0.18" stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset="0.66" stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.canvas} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={448} fill={colors.grassDark} />
        <G transform="rotate(-12 195 220)">
          {STRIPE_OFFSETS.map(y => (
            <Rect
              key={y}
              x={-200}
              y={y}
              width={800}
              height={52}
              fill={colors.grass}
            />
          ))}
          <G fill="none" stroke={colors.pitchLine} strokeWidth={2}>
            <Path d="M520 52H252V392H520M520 142H366V302H520M252 168a66 66 0 0 0 0 108" />
            <Circle cx={-34} cy={222} r={76} />
          </G>
        </G>
        <Rect width={390} height={452} fill="url(#fade)" />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 20 390 400"
        style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M101 182 174 300m-14-6 14 6 1-15M208 300l77-122m-14 6 14-6 1 15"
            stroke={colors.ink}
            strokeWidth={3.5}
          />
          <Path
            d="M112 138Q194 88 272 132"
            stroke={colors.accent}
            strokeWidth={4.5}
            strokeDasharray="0.1 12"
          />
          <Path
            d="m183 186 20 20m0-20-20 20"
            stroke={colors.muted}
            strokeWidth={4}
          />
          <Circle
            cx={301}
            cy={151}
            r={22}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        </G>
        <G transform="translate(301 151) scale(1.4) rotate(12)">
          <Circle r={10.4} fill={colors.ink} />
          <Path d="M0-3.7 3.5-1.1 2.2 3H-2.2L-3.5-1.1Z" fill={colors.surface} />
          {BALL_PATCH_ANGLES.map(angle => (
            <Path
              key={angle}
              d="M0-3V-6.6L-3.4-9.1Q0-10.4 3.4-9.1L0-6.6"
              transform={`rotate(${angle})`}
              fill={colors.surface}
              stroke={colors.surface}
              strokeWidth={0.5}
            />
          ))}
        </G>
        <G fontFamily={fonts.figure} fontSize={28}>
          {PLAYERS.map(({x, y, shirtNumber}) => (
            <G key={shirtNumber}>
              <Circle cx={x} cy={y} r={21} fill={colors.ink} />
              <Text
                x={x}
                y={y + 8}
                textAnchor="middle"
                fontSize={23}
                fill={colors.canvas}>
                {shirtNumber}
              </Text>
            </G>
          ))}
          <Text x={82} y={262} fill={colors.ink} letterSpacing={1}>
            VER
          </Text>
          <Text x={172} y={96} fill={colors.accent} letterSpacing={1}>
            KAÇ
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, minHeight: MIN_HEIGHT},
});
