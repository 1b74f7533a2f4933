import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

interface Props {
  profile: ProfileSummary;
  /** Undefined for an invited player. */
  since?: string;
  action?: ReactNode;
}

export default function RosterRow({
  profile,
  since,
  action,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const openProfile = useOpenProfile();
  const sinceLabel =
    since !== undefined && t('clubs.roster.since', {year: since.slice(0, 4)});
  return (
    <View style={[commonStyles.borderBottom, styles.row]}>
      <ProfileRow
        profile={profile}
        subtitle={joinDetails(formatRole(profile), isLargeText && sinceLabel)}
        onPress={() => openProfile(profile)}
        trailing={
          <Row>
            {sinceLabel !== false && !isLargeText && (
              <Typography variant="meta" color="muted">
                {sinceLabel}
              </Typography>
            )}
            {action}
          </Row>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.sm}});
