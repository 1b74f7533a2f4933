import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VerificationRequest} from '../../../../domain/clubs/types';
import {useNow} from '../../../hooks/core/useNow';
import {formatDay, formatDayAndTime} from '../../../utils/formatTime';
import Timeline, {type TimelineStep} from '../../ui/Timeline';

export default function VerificationTimeline({
  request,
}: {
  request: VerificationRequest;
}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {state, submittedAt, dueAt, decidedAt, rejectionReason} = request;
  const submission: TimelineStep = {
    title: t('clubs.verification.steps.submitted'),
    time: formatDay(submittedAt, now),
    state: 'done',
  };

  if (state === 'pending') {
    const review: TimelineStep = {
      title: t('clubs.verification.steps.review'),
      description:
        dueAt > now
          ? t('clubs.verification.dueAt', {time: formatDayAndTime(dueAt, now)})
          : t('clubs.verification.delayed'),
      state: 'current',
    };
    return (
      <Timeline
        steps={[
          submission,
          review,
          {title: t('clubs.verification.steps.decision'), state: 'empty'},
        ]}
      />
    );
  }
  const decision: TimelineStep = {
    title: t(`clubs.verification.steps.${state}`),
    description: rejectionReason ?? undefined,
    time: formatDay(decidedAt ?? submittedAt, now),
    state: state === 'verified' ? 'selected' : 'failed',
  };
  return <Timeline steps={[submission, decision]} />;
}
