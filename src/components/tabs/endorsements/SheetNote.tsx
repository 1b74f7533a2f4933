import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {avatarSizes, colors, radii} from '../../../styles/tokens';
import Icon, {type IconGlyph} from '../../ui/Icon';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

interface Props {
  /** An icon, or a short figure such as "×2". */
  symbol: IconGlyph | string;
  title: string;
  message: string;
}

export default function SheetNote({
  symbol,
  title,
  message,
}: Props): ReactElement {
  return (
    <Row gap="md">
      <View style={[commonStyles.center, styles.circle]}>
        {typeof symbol === 'string' ? (
          <Typography variant="smallFigure" allowFontScaling={false}>
            {symbol}
          </Typography>
        ) : (
          <Icon glyph={symbol} />
        )}
      </View>
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="meta" color="muted">
          {message}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: avatarSizes.row,
    height: avatarSizes.row,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
