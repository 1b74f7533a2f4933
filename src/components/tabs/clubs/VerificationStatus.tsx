import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VerificationRequest} from '../../../../domain/clubs/types';
import Card from '../../ui/Card';
import InfoCard from '../../ui/InfoCard';
import DocumentLinks from './DocumentLinks';
import {VERIFICATION_ICONS} from './verificationIcons';
import VerificationTimeline from './VerificationTimeline';

export default function VerificationStatus({
  request,
}: {
  request: VerificationRequest | null;
}): ReactElement {
  const {t} = useTranslation();
  const state = request?.state ?? 'none';
  return (
    <>
      <InfoCard
        {...VERIFICATION_ICONS[state]}
        title={t(`clubs.verification.states.${state}.title`)}
        message={t(`clubs.verification.states.${state}.message`)}
      />
      {request && (
        <Card isPadded>
          <VerificationTimeline request={request} />
          <DocumentLinks urls={request.docUrls} />
        </Card>
      )}
    </>
  );
}
