import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import type {ClubPage} from '../../../../domain/clubs/types';
import {useManagesClub} from '../../../hooks/clubs/useClub';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import MessageRequestButton from '../messages/MessageRequestButton';
import HiddenNotice from '../moderation/HiddenNotice';
import FollowButton from '../profiles/FollowButton';
import ClubAnnouncements from './ClubAnnouncements';
import ClubIdentity from './ClubIdentity';
import ManagerActions from './ManagerActions';
import MembershipCard from './MembershipCard';
import RosterPreview from './RosterPreview';

export default function ClubContent({page}: {page: ClubPage}): ReactElement {
  const {profile, announcements, rosterStatus} = page;
  const clubId = profile.userId;
  const isManager = useManagesClub(clubId);
  const header = (
    <Column gap="xl" style={commonStyles.padded}>
      {profile.hidden && (
        <HiddenNotice target={{targetType: 'club', targetId: clubId}} />
      )}
      <Column gap="xs">
        <ClubIdentity page={page} />
        {isManager ? (
          <ManagerActions />
        ) : (
          <Row>
            <FollowButton profile={profile} />
            <MessageRequestButton profile={profile} />
          </Row>
        )}
      </Column>
      {rosterStatus !== 'none' && (
        <MembershipCard clubId={clubId} status={rosterStatus} />
      )}
      <ClubAnnouncements items={announcements} />
      <RosterPreview page={page} />
    </Column>
  );
  return <ScrollView>{header}</ScrollView>;
}
