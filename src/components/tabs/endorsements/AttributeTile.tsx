import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Attribute} from '../../../../domain/endorsements/types';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import Tick from '../../ui/Tick';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import {ATTRIBUTE_ICONS} from './attributeIcons';

interface Props {
  attribute: Attribute;
  isSelected: boolean;
  onPress(): void;
}

export default function AttributeTile({
  attribute,
  isSelected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[commonStyles.center, styles.tile, isSelected && styles.selected]}>
      <Icon
        glyph={ATTRIBUTE_ICONS[attribute]}
        size="bar"
        color={isSelected ? 'accent' : 'muted'}
      />
      <Typography
        variant="metaStrong"
        color={isSelected ? 'ink' : 'body'}
        align="center">
        {t(`common.attributes.${attribute}`)}
      </Typography>
      {isSelected && (
        <View style={styles.tick}>
          <Tick state="selected" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: sizes.outline,
    borderColor: colors.raised,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  tick: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
