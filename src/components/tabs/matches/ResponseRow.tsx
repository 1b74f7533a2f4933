import Hand from 'lucide-react-native/icons/hand';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getBestBadge} from '../../../../domain/matches/responder';
import type {ResponseWithPlayer} from '../../../hooks/matches/useResponders';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {avatarSizes, spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import IconCircle from '../../ui/IconCircle';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Typography from '../../ui/Typography';
import BadgeTag from '../endorsements/BadgeTag';

interface Props extends ResponseWithPlayer {
  actions?: ReactNode;
}

/** What the organiser needs to know of a responder. */
export default function ResponseRow({
  response,
  responder,
  actions,
}: Props): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  if (!responder) {
    return (
      <Row gap="md" style={[commonStyles.borderBottom, styles.row]}>
        <IconCircle icon={UserRound} />
        <Typography color="muted" style={commonStyles.fill}>
          {t('common.player')}
        </Typography>
        {actions}
      </Row>
    );
  }
  const {profile, playedMatchCount, hasPlayedWithCaller} = responder;
  const bestBadge = getBestBadge(responder.playStyle);
  const positionNames = profile.positions.map(position =>
    t(
      `common.${profile.positions.length > 1 ? 'positionCodes' : 'positions'}.${position}`,
    ),
  );
  const hasTags =
    response.isKeeper ||
    profile.isMinor ||
    bestBadge !== null ||
    hasPlayedWithCaller;
  return (
    <Column style={[commonStyles.borderBottom, styles.row]}>
      <ProfileRow
        profile={profile}
        subtitle={`${positionNames.join(', ')}\n${t('matches.responder.playedCount', {count: playedMatchCount})}`}
        trailing={actions}
        onPress={() => openProfile(profile)}
      />
      {hasTags && (
        <Row isWrapping gap="xs" style={styles.tags}>
          {response.isKeeper && (
            <Tag
              tone="accent"
              icon={Hand}
              label={t('matches.responder.inGoal')}
            />
          )}
          {profile.isMinor && <Tag label={t('common.minor')} />}
          {bestBadge && <BadgeTag {...bestBadge} />}
          {hasPlayedWithCaller && (
            <Tag label={t('matches.responder.playedWithYou')} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  tags: {marginLeft: avatarSizes.row + spacing.md, rowGap: spacing.xs},
});
