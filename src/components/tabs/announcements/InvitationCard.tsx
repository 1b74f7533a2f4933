import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import Card from '../../ui/Card';
import ProfileRow from '../../ui/ProfileRow';
import Tag from '../../ui/Tag';
import InvitationActions from '../clubs/InvitationActions';
import {listStyles} from './listStyles';

export default function InvitationCard({
  club,
}: {
  club: ProfileSummary;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const clubId = club.userId;
  return (
    <Card isPadded style={listStyles.card}>
      <ProfileRow
        profile={club}
        subtitle={club.city}
        trailing={<Tag tone="accent" label={t('clubs.invitations.tag')} />}
        onPress={() => navigation.navigate('Club', {clubId})}
      />
      <InvitationActions clubId={clubId} />
    </Card>
  );
}
