import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import VerificationForm from '../../../components/tabs/clubs/VerificationForm';
import VerificationStatus from '../../../components/tabs/clubs/VerificationStatus';
import Header from '../../../components/ui/Header';
import Hint from '../../../components/ui/Hint';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useVerificationRequest} from '../../../hooks/clubs/useVerification';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function ClubVerificationScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useVerificationRequest();
  useMarkNoticesRead('club');
  return (
    <Screen
      isReconnecting={state.isReconnecting}
      header={<Header title={t('clubs.verification.title')} />}>
      <ResourceView state={state}>
        {request =>
          request === null || request.state === 'rejected' ? (
            <VerificationForm rejectedRequest={request} />
          ) : (
            <ScrollContent>
              <VerificationStatus request={request} />
              <Hint icon={Lock} text={t('clubs.verification.privacy')} />
            </ScrollContent>
          )
        }
      </ResourceView>
    </Screen>
  );
}
