import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Position} from '../../../../domain/profiles/positions';
import {commonStyles} from '../../../styles/commonStyles';
import {avatarSizes, colors, radii} from '../../../styles/tokens';
import Typography from '../../ui/Typography';

interface Props {
  position: Position;
  size?: 'row' | 'profile';
}

export default function PositionTile({
  position,
  size = 'row',
}: Props): ReactElement {
  const {t} = useTranslation();
  const sideLength = avatarSizes[size];
  return (
    <View
      aria-hidden
      style={[
        commonStyles.center,
        styles.tile,
        {width: sideLength, height: sideLength},
      ]}>
      <Typography
        variant={size === 'row' ? 'smallFigure' : 'figure'}
        allowFontScaling={false}>
        {t(`common.positionCodes.${position}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: radii.control, backgroundColor: colors.raised},
});
