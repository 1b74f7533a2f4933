import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Verification} from '../../../../domain/clubs/types';
import {commonStyles} from '../../../styles/commonStyles';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import {VERIFICATION_ICONS} from './verificationIcons';

export default function VerificationLink({
  verification,
}: {
  verification: Verification;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={commonStyles.gutter}>
      <ListRow
        icon={VERIFICATION_ICONS[verification].icon}
        label={t(`clubs.verification.states.${verification}.title`)}
        description={t(`clubs.verification.states.${verification}.message`)}
        isDestructive={verification === 'rejected'}
        trailing={<Icon glyph={ChevronRight} size="inline" color="muted" />}
        onPress={() => navigation.navigate('ClubVerification')}
      />
    </Card>
  );
}
