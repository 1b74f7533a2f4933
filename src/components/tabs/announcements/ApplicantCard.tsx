import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Applicant} from '../../../../domain/announcements/types';
import {getBestBadge} from '../../../../domain/matches/responder';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {spacing} from '../../../styles/tokens';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import Card from '../../ui/Card';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import BadgeTag from '../endorsements/BadgeTag';
import ApplicantActions from './ApplicantActions';
import ApplicationTag from './ApplicationTag';
import {listStyles} from './listStyles';
import OfferDetails from './OfferDetails';

export default function ApplicantCard({
  applicant,
}: {
  applicant: Applicant;
}): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const {application, profile, age, foot, heightCm, playStyle} = applicant;
  const bestBadge = getBestBadge(playStyle);
  const hasTags =
    profile.isMinor || foot !== null || heightCm !== null || bestBadge !== null;

  const renderState = (): ReactElement => {
    switch (application.lastEvent) {
      case 'submit':
        return <Tag tone="accent" label={t('announcements.applicants.new')} />;
      case 'decline':
        return <Tag label={t('announcements.applicants.declined')} />;
      default:
        return <ApplicationTag state={application.state} />;
    }
  };
  return (
    <Card isPadded style={listStyles.card}>
      <ProfileRow
        profile={profile}
        subtitle={joinDetails(
          t('common.age', {age}),
          formatRole(profile),
          profile.city,
        )}
        trailing={renderState()}
        onPress={() => openProfile(profile)}
      />
      {hasTags && (
        <Row isWrapping gap="xs" style={styles.tags}>
          {profile.isMinor && <Tag label={t('common.minor')} />}
          {foot !== null && <Tag label={t(`scouting.feet.${foot}`)} />}
          {heightCm !== null && <Tag label={`${heightCm} cm`} />}
          {bestBadge && <BadgeTag {...bestBadge} />}
        </Row>
      )}
      {application.offer && application.state !== 'rejected' && (
        <OfferDetails offer={application.offer} />
      )}
      <ApplicantActions key={application.id} applicant={applicant} />
    </Card>
  );
}

const styles = StyleSheet.create({tags: {rowGap: spacing.xs}});
