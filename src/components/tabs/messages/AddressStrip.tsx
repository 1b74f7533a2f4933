import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMatch} from '../../../hooks/matches/useMatch';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, sizes, spacing} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import Tag from '../../ui/Tag';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

/** The pitch address above a match's chat. It opens the match. */
export default function AddressStrip({
  matchId,
}: {
  matchId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const view = useMatch(matchId).data;
  if (!view?.address) {
    return null;
  }
  const {match, address} = view;
  return (
    <Touchable
      accessibilityHint={t('messages.chat.viewMatch')}
      onPress={() => navigation.navigate('Match', {matchId}, {pop: true})}
      style={styles.strip}>
      <Icon glyph={MapPin} color="accent" />
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {address}
        </Typography>
        <Typography variant="meta" color="muted" numberOfLines={1}>
          {match.neighbourhood}, {match.district}
        </Typography>
      </View>
      {match.state === 'cancelled' && (
        <Tag tone="danger" label={t('matches.phases.cancelled')} />
      )}
      <Icon glyph={ChevronRight} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
});
