import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {Profile} from '../../../../domain/profiles/types';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import SegmentTabs from '../../ui/SegmentTabs';
import Typography from '../../ui/Typography';
import BadgeSection from '../endorsements/BadgeSection';
import EndorsersSection from '../endorsements/EndorsersSection';
import ProfileShareList from '../feed/ProfileShareList';
import CareerSection from './CareerSection';
import PlayerFacts from './PlayerFacts';
import ProfileIdentity from './ProfileIdentity';

const SEGMENTS = ['overview', 'shares'] as const;

interface Props {
  profile: Profile;
  isOwn: boolean;
  /** The actions under the bio. */
  children: ReactNode;
}

export default function PlayerProfile({
  profile,
  isOwn,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('overview');
  useMarkNoticesRead('profile', profile.userId);

  const header = (
    <Column>
      <Column gap="md" style={commonStyles.gutter}>
        <ProfileIdentity profile={profile} />
        {profile.bio !== '' && (
          <Typography color="body">{profile.bio}</Typography>
        )}
        {children}
      </Column>
      <SegmentTabs
        value={segment}
        onChange={setSegment}
        segments={SEGMENTS.map(value => ({
          value,
          label: t(`profiles.${value}`),
        }))}
      />
    </Column>
  );
  if (segment === 'shares') {
    return <ProfileShareList authorId={profile.userId} header={header} />;
  }
  return (
    <ScrollView>
      {header}
      <Column gap="xl" style={commonStyles.padded}>
        <PlayerFacts profile={profile} />
        <BadgeSection playStyle={profile.playStyle} isOwn={isOwn} />
        <CareerSection profile={profile} isOwn={isOwn} />
        {isOwn && <EndorsersSection />}
      </Column>
    </ScrollView>
  );
}
