import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClubPage} from '../../../../domain/clubs/types';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {commonStyles} from '../../../styles/commonStyles';
import {joinDetails} from '../../../utils/formatProfile';
import Avatar from '../../ui/Avatar';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Typography from '../../ui/Typography';
import FollowCounts from '../profiles/FollowCounts';

const MAX_HERO_NAME_LENGTH = 24;

export default function ClubIdentity({
  page: {profile, roster},
}: {
  page: ClubPage;
}): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {displayName, city, bio} = profile;
  return (
    <Column gap="lg">
      <Row gap="lg">
        <Avatar profile={profile} size="profile" />
        <Column gap="xs" style={commonStyles.fill}>
          <Typography
            role="heading"
            variant={
              isLargeText || displayName.length > MAX_HERO_NAME_LENGTH
                ? 'title'
                : 'hero'
            }>
            {displayName}
          </Typography>
          <Typography variant="meta" color="body">
            {joinDetails(
              city,
              roster.length > 0 &&
                t('clubs.playerCount', {count: roster.length}),
            )}
          </Typography>
          {profile.isVerified && (
            <Row>
              <Tag
                tone="accent"
                icon={BadgeCheck}
                label={t('common.verifiedClub')}
              />
            </Row>
          )}
        </Column>
      </Row>
      <Column gap="none">
        {bio !== '' && <Typography color="body">{bio}</Typography>}
        <FollowCounts profile={profile} />
      </Column>
    </Column>
  );
}
