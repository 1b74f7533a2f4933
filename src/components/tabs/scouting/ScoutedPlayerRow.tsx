import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getAttributeScores} from '../../../../domain/endorsements/playStyle';
import type {ScoutingFilter} from '../../../../domain/scouting/filter';
import type {ScoutedPlayer} from '../../../../domain/scouting/types';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {formatDecimal} from '../../../utils/formatPoints';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import Avatar from '../../ui/Avatar';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import BadgeEmblem from '../endorsements/BadgeEmblem';

interface Props {
  player: ScoutedPlayer;
  filter: ScoutingFilter;
}

/** Shows the filtered position and attribute, or else the player's main position and best attribute. */
function ScoutedPlayerRow({
  player: {profile, age, foot, playStyle, clubName},
  filter,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const openProfile = useOpenProfile();
  const score = getAttributeScores(playStyle).find(
    ({attribute}) =>
      filter.attribute === null || attribute === filter.attribute,
  );
  const positionName = filter.position
    ? t(`common.positions.${filter.position}`)
    : formatRole(profile);
  return (
    <Touchable
      onPress={() => openProfile(profile)}
      style={[commonStyles.borderTop, styles.row]}>
      <Avatar profile={profile} size={isLargeText ? 'small' : 'large'} />
      <View style={commonStyles.fill}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {profile.displayName}
        </Typography>
        <Typography variant="meta" color="body">
          {joinDetails(
            t('common.age', {age}),
            positionName,
            foot && t(`scouting.feet.${foot}`),
          )}
        </Typography>
        {profile.isMinor ? (
          <Hint icon={UserRoundCheck} text={t('scouting.followsClub')} />
        ) : (
          <Typography variant="meta" color="muted" numberOfLines={2}>
            {joinDetails(
              filter.city === null && profile.city,
              clubName ?? t('scouting.noClub'),
            )}
          </Typography>
        )}
      </View>
      {score && (
        <Row>
          <Column gap="none" align="flex-end">
            <Typography variant="smallFigure">
              {formatDecimal(score.points)}
            </Typography>
            {score.badge !== 'none' && (
              <Typography variant="caption" color={score.badge}>
                {t(`common.badges.${score.badge}`)}
              </Typography>
            )}
            {filter.attribute === null && (
              <Typography variant="label" color="muted">
                {t(`common.attributes.${score.attribute}`)}
              </Typography>
            )}
          </Column>
          <BadgeEmblem score={score} />
        </Row>
      )}
    </Touchable>
  );
}

export default memo(ScoutedPlayerRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
