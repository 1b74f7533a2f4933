import {useNavigation} from '@react-navigation/native';
import type {RequestPair} from '../../../domain/messages/requests';
import {
  getRequestListResource,
  getRequestResource,
} from '../../services/messages/resources';
import {useAccount} from '../accounts/useAccount';
import {useCommand, type CommandAction} from '../core/useAction';
import {useLiveResource} from '../core/useLiveResource';

/** Listens to the requests between the signed-in user and `otherId`. */
export function useRequestPair(otherId: string): RequestPair {
  const userId = useAccount().id;
  return {
    outgoing: useLiveResource(getRequestResource(userId, otherId)).data,
    incoming: useLiveResource(getRequestResource(otherId, userId)).data,
  };
}

interface RequestAnswers {
  accept: CommandAction<'acceptMessageRequest'>;
  decline: CommandAction<'declineMessageRequest'>;
}

/** Accepting opens the new chat. */
export function useRequestAnswers(onAnswered?: () => void): RequestAnswers {
  const navigation = useNavigation();
  const invalidates = [getRequestListResource().key];
  return {
    accept: useCommand('acceptMessageRequest', {
      invalidates,
      onSuccess: ({conversationId}) => {
        onAnswered?.();
        navigation.navigate('Conversation', {conversationId});
      },
    }),
    decline: useCommand('declineMessageRequest', {
      invalidates,
      onSuccess: onAnswered,
    }),
  };
}
