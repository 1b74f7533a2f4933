import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsentRequest} from '../../../domain/accounts/types';
import {useNow} from '../../hooks/core/useNow';
import {formatDay, formatDayAndTime} from '../../utils/formatTime';
import Card from '../ui/Card';
import Timeline, {type TimelineStep} from '../ui/Timeline';

export default function ConsentTimeline({
  request,
}: {
  request: ConsentRequest;
}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {status, sentAt, expiresAt} = request;
  const isDenied = status === 'refused' || status === 'withdrawn';
  const decisionStep: TimelineStep =
    isDenied || expiresAt <= now
      ? {
          state: 'failed',
          title: t(`accounts.consent.${isDenied ? status : 'expired'}`),
          description: t('accounts.consent.canResend'),
        }
      : {
          state: 'current',
          title: t('accounts.consent.waiting'),
          description: t('accounts.consent.validUntil', {
            day: formatDay(expiresAt, now),
          }),
        };
  return (
    <Card isPadded>
      <Timeline
        steps={[
          {
            state: 'done',
            title: t('accounts.consent.sent'),
            description: formatDayAndTime(sentAt, now),
          },
          decisionStep,
          {
            state: 'empty',
            title: t('accounts.consent.opens'),
            description: t('accounts.consent.opensHint'),
          },
        ]}
      />
    </Card>
  );
}
