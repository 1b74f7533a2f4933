import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReceivedEndorsements} from '../../../hooks/endorsements/useEndorsements';
import Button from '../../ui/Button';
import Hint from '../../ui/Hint';
import SectionHeading from '../../ui/SectionHeading';
import EndorserRow from './EndorserRow';

const PREVIEW_COUNT = 3;

/** The signed-in player's latest endorsers. Renders nothing until there is one. */
export default function EndorsersSection(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: endorsements = [], hasNextPage} = useReceivedEndorsements();
  if (endorsements.length === 0) {
    return null;
  }
  const hasMore = hasNextPage || endorsements.length > PREVIEW_COUNT;
  return (
    <View>
      <SectionHeading
        title={t('endorsements.endorsers.title')}
        trailing={
          hasMore && (
            <Button
              variant="text"
              size="small"
              label={t('common.seeAll')}
              onPress={() => navigation.navigate('Endorsers')}
            />
          )
        }
      />
      <Hint icon={Lock} text={t('endorsements.endorsers.privacy')} />
      {endorsements.slice(0, PREVIEW_COUNT).map(endorsement => (
        <EndorserRow
          key={endorsement.endorser.userId}
          endorsement={endorsement}
        />
      ))}
    </View>
  );
}
