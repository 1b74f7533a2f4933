import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVerificationQueue} from '../../../hooks/clubs/useVerificationQueue';
import {useNow} from '../../../hooks/core/useNow';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import VerificationQueueRow from './VerificationQueueRow';

export default function VerificationQueue(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const queue = useVerificationQueue();
  return (
    <PagedList
      state={queue}
      extraData={now}
      keyExtractor={({request}) => request.clubId}
      // The key stops a recycled row from keeping another club's typed reason.
      renderItem={({item}) => (
        <VerificationQueueRow key={item.request.clubId} item={item} now={now} />
      )}
      emptyState={
        <EmptyState
          icon={BadgeCheck}
          title={t('clubs.queue.empty.title')}
          message={t('clubs.queue.empty.message')}
        />
      }
    />
  );
}
