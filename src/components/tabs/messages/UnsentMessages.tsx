import type {ReactElement} from 'react';
import {useUnsentMessages} from '../../../hooks/messages/useMessageDraft';
import ScrollContent from '../../ui/ScrollContent';
import UnsentBubble from './UnsentBubble';

/** The outbox entries of a chat that cannot be shown, so that the user can still read and discard them. */
export default function UnsentMessages({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const entries = useUnsentMessages(conversationId);
  if (entries.length === 0) {
    return null;
  }
  return (
    <ScrollContent>
      {entries.map(entry => (
        <UnsentBubble key={entry.sequence} entry={entry} />
      ))}
    </ScrollContent>
  );
}
