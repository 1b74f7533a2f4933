import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Position} from '../../../../domain/profiles/positions';
import type {Profile} from '../../../../domain/profiles/types';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes} from '../../../styles/tokens';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import Pitch from './Pitch';

const MISSING_VALUE = '–';

/** The player's positions on a pitch, beside their foot, height, weight and availability. */
export default function PlayerFacts({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const {positions, foot, heightCm, weightKg, availability} = profile;
  const facts = [
    {
      label: t('profiles.facts.foot'),
      value: foot && t(`profiles.feet.${foot}`),
      unit: '',
    },
    {label: t('profiles.facts.height'), value: heightCm, unit: ' cm'},
    {label: t('profiles.facts.weight'), value: weightKg, unit: ' kg'},
  ];
  const renderMarker = (position: Position): ReactElement => (
    <View style={[commonStyles.center, styles.marker]}>
      <Typography variant="labelStrong" color="canvas" allowFontScaling={false}>
        {t(`common.positionCodes.${position}`)}
      </Typography>
    </View>
  );
  return (
    <Row gap="lg">
      <View
        accessible
        role="img"
        aria-label={positions
          .map(position => t(`common.positions.${position}`))
          .join(', ')}
        style={commonStyles.fill}>
        <Pitch positions={positions} renderMarker={renderMarker} />
      </View>
      <Column gap="md" style={commonStyles.fill}>
        <Row gap="xs" justify="space-between" align="flex-start" isWrapping>
          {facts.map(({label, value, unit}) => (
            <View key={label} accessible>
              <Typography variant="caption" color="muted">
                {label}
              </Typography>
              <Typography
                variant="figure"
                color={value === null ? 'muted' : 'ink'}>
                {value ?? MISSING_VALUE}
                {value !== null && (
                  <Typography variant="caption" color="muted">
                    {unit}
                  </Typography>
                )}
              </Typography>
            </View>
          ))}
        </Row>
        <View accessible>
          <Typography variant="caption" color="muted">
            {t('profiles.facts.availability')}
          </Typography>
          <Typography variant="meta">
            {availability
              .map(option => t(`profiles.availabilities.${option}`))
              .join('\n') || MISSING_VALUE}
          </Typography>
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: sizes.chip,
    height: sizes.tick,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
