import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {canTransition} from '../../../../domain/announcements/stateMachine';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {useIsPlayer} from '../../../hooks/accounts/useAccount';
import Card from '../../ui/Card';
import Footer from '../../ui/Footer';
import Hint from '../../ui/Hint';
import ScrollContent from '../../ui/ScrollContent';
import SectionHeading from '../../ui/SectionHeading';
import AnnouncementSummary from './AnnouncementSummary';
import ApplicationTag from './ApplicationTag';
import ApplicationTimeline from './ApplicationTimeline';
import ApplyButton from './ApplyButton';
import OfferActions from './OfferActions';
import OfferDetails from './OfferDetails';
import WithdrawButton from './WithdrawButton';

/** Another club's announcement, with the viewer's own application. */
export default function AnnouncementContent({
  item,
}: {
  item: AnnouncementItem;
}): ReactElement {
  const {t} = useTranslation();
  const {announcement, application} = item;
  const canApply =
    useIsPlayer() && !application && announcement.state === 'open';
  return (
    <>
      <ScrollContent>
        <AnnouncementSummary item={item} />
        {application && (
          <Card isPadded>
            <SectionHeading
              title={t('announcements.yourApplication')}
              trailing={<ApplicationTag state={application.state} />}
            />
            <ApplicationTimeline application={application} />
            {application.offer && <OfferDetails offer={application.offer} />}
            {canTransition(application, 'accept') && (
              <OfferActions applicationId={application.id} />
            )}
            {canTransition(application, 'withdraw') && (
              <WithdrawButton
                variant="secondary"
                applicationId={application.id}
              />
            )}
          </Card>
        )}
      </ScrollContent>
      {canApply && (
        <Footer>
          <Hint icon={Lock} text={t('announcements.applyHint')} />
          <ApplyButton item={item} />
        </Footer>
      )}
    </>
  );
}
