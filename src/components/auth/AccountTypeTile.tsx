import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AccountType} from '../../../domain/accounts/registration';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tick from '../ui/Tick';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

interface Props {
  accountType: AccountType;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export default function AccountTypeTile({
  accountType,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      <Row justify="space-between">
        <Icon
          glyph={accountType === 'player' ? Shirt : Shield}
          size="bar"
          color={isSelected ? 'ink' : 'muted'}
        />
        {!isDisabled && <Tick state={isSelected ? 'selected' : 'empty'} />}
      </Row>
      <View>
        <Typography variant="bodyStrong" color={isDisabled ? 'muted' : 'ink'}>
          {t(`common.${accountType}`)}
        </Typography>
        <Typography variant="meta" color="muted">
          {t(`accounts.accountType.${isDisabled ? 'adultsOnly' : accountType}`)}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: sizes.outline,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
});
