import {useTranslation} from 'react-i18next';
import {EMPTY_COUNTS, sumCounts} from '../../../domain/announcements/counts';
import {OPEN_STATES} from '../../../domain/announcements/stateMachine';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {callCommand} from '../../services/core/commands';
import {useAction, type Action} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

/** Closes the announcement after a confirmation that shows the server's current count of open applications. */
export function useCloseAnnouncement(announcementId: string): Action<void> {
  const {t} = useTranslation();
  const {requestConfirmation, showRefusal, showToast} = useFeedback();
  return useAction(
    async platform => {
      const {counts} = await callCommand(platform, 'getAnnouncement', {
        announcementId,
      });
      const count = sumCounts(counts ?? EMPTY_COUNTS, OPEN_STATES);
      const isConfirmed = await requestConfirmation({
        title: t('announcements.close.title'),
        message:
          count === 0
            ? t('announcements.close.noApplications')
            : t('announcements.close.message', {count}),
        confirmLabel: t('announcements.close.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await callCommand(platform, 'closeAnnouncement', {announcementId});
        showToast(t('announcements.close.done'));
      }
    },
    {invalidates: CLUB_QUERY_KEYS, onRefusal: showRefusal},
  );
}
