import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EndorserRow from '../../../components/tabs/endorsements/EndorserRow';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import Hint from '../../../components/ui/Hint';
import PagedList from '../../../components/ui/PagedList';
import Screen from '../../../components/ui/Screen';
import {useReceivedEndorsements} from '../../../hooks/endorsements/useEndorsements';
import {commonStyles} from '../../../styles/commonStyles';

export default function EndorsersScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useReceivedEndorsements();
  return (
    <Screen header={<Header title={t('endorsements.endorsers.title')} />}>
      <PagedList
        state={state}
        keyExtractor={({endorser}) => endorser.userId}
        renderItem={({item}) => <EndorserRow endorsement={item} />}
        contentContainerStyle={commonStyles.padded}
        ListHeaderComponent={
          <Hint icon={Lock} text={t('endorsements.endorsers.privacy')} />
        }
        emptyState={
          <EmptyState
            icon={Award}
            title={t('endorsements.endorsers.emptyTitle')}
            message={t('endorsements.endorsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
