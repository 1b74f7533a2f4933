import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClubPage} from '../../../../domain/clubs/types';
import {useManagesClub} from '../../../hooks/clubs/useClub';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import SectionHeading from '../../ui/SectionHeading';
import ProfileShareList from '../feed/ProfileShareList';
import HiddenNotice from '../moderation/HiddenNotice';
import ClubAnnouncements from './ClubAnnouncements';
import ClubIdentity from './ClubIdentity';
import ManagerActions from './ManagerActions';
import MembershipCard from './MembershipCard';
import RosterPreview from './RosterPreview';
import ViewerActions from './ViewerActions';

interface Props {
  page: ClubPage;
  onRefresh(): Promise<unknown>;
}

export default function ClubContent({page, onRefresh}: Props): ReactElement {
  const {t} = useTranslation();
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
        {isManager ? <ManagerActions /> : <ViewerActions club={profile} />}
      </Column>
      {rosterStatus !== 'none' && (
        <MembershipCard clubId={clubId} status={rosterStatus} />
      )}
      <ClubAnnouncements items={announcements} />
      <RosterPreview page={page} />
      <SectionHeading title={t('profiles.shares')} />
    </Column>
  );
  return (
    <ProfileShareList authorId={clubId} header={header} onRefresh={onRefresh} />
  );
}
