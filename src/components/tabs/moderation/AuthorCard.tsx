import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseView} from '../../../../domain/moderation/views';
import {joinDetails} from '../../../utils/formatProfile';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import InfoCard from '../../ui/InfoCard';
import ProfileRow from '../../ui/ProfileRow';
import Touchable from '../../ui/Touchable';

/** Opens the past decisions about the author of the reported content. */
export default function AuthorCard({view}: {view: CaseView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {reportCase, authors, status, otherActionedCaseCount} = view;
  const author = authors[reportCase.authorId];
  if (!author) {
    return (
      <InfoCard
        icon={UserX}
        iconColor="muted"
        title={t('moderation.deletedAccount')}
      />
    );
  }
  const ageGroup = t(author.isMinor ? 'common.minor' : 'moderation.case.adult');
  return (
    <Touchable
      accessibilityHint={t('moderation.history.title')}
      onPress={() =>
        navigation.navigate('ModerationHistory', {subjectId: author.userId})
      }>
      <Card isPadded>
        <ProfileRow
          profile={author}
          subtitle={joinDetails(
            author.kind === 'club' ? t('common.club') : ageGroup,
            status.authorState === 'suspended' &&
              t('moderation.case.suspended'),
            t('moderation.case.otherViolations', {
              count: otherActionedCaseCount,
            }),
          )}
          trailing={<Icon glyph={ChevronRight} color="muted" />}
        />
      </Card>
    </Touchable>
  );
}
