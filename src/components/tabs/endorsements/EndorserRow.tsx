import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReceivedEndorsement} from '../../../../domain/endorsements/types';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {spacing} from '../../../styles/tokens';
import {formatAttributes, formatWeight} from '../../../utils/formatPoints';
import ProfileRow from '../../ui/ProfileRow';
import Tag from '../../ui/Tag';
import Typography from '../../ui/Typography';

export default function EndorserRow({
  endorsement: {endorser, attributes, weight, voided},
}: {
  endorsement: ReceivedEndorsement;
}): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  return (
    <View style={styles.row}>
      <ProfileRow
        profile={endorser}
        subtitle={formatAttributes(attributes)}
        onPress={() => openProfile(endorser)}
        trailing={
          voided ? (
            <Tag label={t('endorsements.inReview')} />
          ) : (
            <Typography variant="smallFigure">
              {formatWeight(weight)}
            </Typography>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {paddingTop: spacing.lg}});
