import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClubPage} from '../../../../domain/clubs/types';
import {useManagesClub} from '../../../hooks/clubs/useClub';
import {sizes, spacing} from '../../../styles/tokens';
import Button from '../../ui/Button';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import RosterRow from './RosterRow';

const PREVIEW_ROW_COUNT = 5;

export default function RosterPreview({
  page: {profile, roster},
}: {
  page: ClubPage;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const clubId = profile.userId;
  const isManager = useManagesClub(clubId);
  const rosterLink = (isManager || roster.length > PREVIEW_ROW_COUNT) && (
    <Button
      variant="text"
      size="small"
      label={t(isManager ? 'clubs.roster.manage' : 'common.seeAll')}
      onPress={() => navigation.navigate('Roster', {clubId})}
      style={styles.link}
    />
  );
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading
          title={t('clubs.roster.title')}
          count={roster.length}
          trailing={rosterLink}
        />
      </View>
      {roster.length === 0 && (
        <Typography color="muted">
          {t(isManager ? 'clubs.roster.ownEmptyHint' : 'clubs.roster.empty')}
        </Typography>
      )}
      {roster.slice(0, PREVIEW_ROW_COUNT).map(member => (
        <RosterRow key={member.profile.userId} {...member} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  link: {marginRight: -spacing.md},
});
