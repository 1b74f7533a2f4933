import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNow} from '../../../hooks/core/useNow';
import {useEndorsementReviews} from '../../../hooks/endorsements/useEndorsements';
import {commonStyles} from '../../../styles/commonStyles';
import EmptyState from '../../ui/EmptyState';
import Hint from '../../ui/Hint';
import PagedList from '../../ui/PagedList';
import ReviewRow from './ReviewRow';

/** The moderator console's list of voided endorsements. */
export default function EndorsementQueue(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const state = useEndorsementReviews();
  return (
    <PagedList
      state={state}
      keyExtractor={({id}) => id}
      renderItem={({item}) => <ReviewRow review={item} now={now} />}
      ListHeaderComponent={
        <View style={commonStyles.padded}>
          <Hint icon={Lock} text={t('endorsements.queue.privacy')} />
        </View>
      }
      emptyState={
        <EmptyState
          icon={Award}
          title={t('endorsements.queue.emptyTitle')}
          message={t('endorsements.queue.emptyMessage')}
        />
      }
    />
  );
}
