import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRequestRelation} from '../../../../domain/messages/requests';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {toUnorderedPairId} from '../../../../domain/schemas';
import {
  useAccount,
  useOptionalAccount,
} from '../../../hooks/accounts/useAccount';
import {useHasBlocked} from '../../../hooks/blocks/useBlocks';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useFeedback} from '../../../hooks/core/useFeedback';
import {useRequestPair} from '../../../hooks/messages/useMessageRequests';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import Typography from '../../ui/Typography';
import RequestAnswer from './RequestAnswer';
import RequestForm from './RequestForm';

interface Props {
  profile: ProfileSummary;
}

function RelationButton({profile}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const sheet = useDisclosure();
  const conversationId = toUnorderedPairId(useAccount().id, profile.userId);
  const requests = useRequestPair(profile.userId);
  const [hasSent, setHasSent] = useState(false);
  // The command's reply can arrive before the listener has the new request.
  const relation =
    hasSent && !requests.outgoing ? 'sent' : getRequestRelation(requests);
  const actions = {
    none: sheet.open,
    received: sheet.open,
    sent: () => showToast(t('refusals.messageRequestPending')),
    accepted: () => navigation.navigate('Conversation', {conversationId}),
  };
  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={t(`messages.requests.button.${relation}`)}
        onPress={actions[relation]}
      />
      <Sheet
        title={t('messages.requests.sheetTitle')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}>
        {requests.incoming && requests.incoming.state !== 'declined' ? (
          <>
            <Typography color="body">
              {t('messages.requests.crossing', {name: profile.displayName})}
            </Typography>
            <RequestAnswer
              request={requests.incoming}
              sender={profile}
              onAnswered={sheet.close}
            />
          </>
        ) : (
          <RequestForm
            recipient={profile}
            onSent={() => {
              setHasSent(true);
              sheet.close();
            }}
          />
        )}
      </Sheet>
    </>
  );
}

/** Sends or answers a request, or opens the chat. Renders nothing if the viewer cannot write to `profile`. */
export default function MessageRequestButton({
  profile,
}: Props): ReactElement | null {
  const account = useOptionalAccount();
  const isOtherUser =
    account?.accountState === 'active' && account.id !== profile.userId;
  const hasBlocked = useHasBlocked(isOtherUser ? profile.userId : null);
  return isOtherUser && !hasBlocked ? (
    <RelationButton profile={profile} />
  ) : null;
}
