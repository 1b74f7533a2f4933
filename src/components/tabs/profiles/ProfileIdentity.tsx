import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Profile} from '../../../../domain/profiles/types';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import Avatar from '../../ui/Avatar';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import FollowCounts from './FollowCounts';

/** A longer name is set smaller, so that it does not fill the first screen. */
const MAX_TITLE_LENGTH = 30;

export default function ProfileIdentity({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="lg" align="flex-start">
      <Avatar profile={profile} size="profile" />
      <View style={commonStyles.fill}>
        <Typography
          role="heading"
          variant={
            profile.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
          }>
          {profile.displayName}
        </Typography>
        <Typography variant="meta" color="body">
          {joinDetails(
            formatRole(profile),
            profile.city,
            profile.isMinor && t('common.minor'),
          )}
        </Typography>
        <View style={styles.counts}>
          <FollowCounts profile={profile} />
        </View>
      </View>
    </Row>
  );
}

// The counts keep their 44-point targets but take up little more than their text.
const styles = StyleSheet.create({counts: {marginVertical: -spacing.sm}});
