import {useRef, useState} from 'react';
import {
  assertCompleteShare,
  type ShareContent,
} from '../../../domain/feed/share';
import {assertNoSocialHandles} from '../../../domain/publicText';
import type {Refusal} from '../../../domain/refusal';
import {generateId} from '../../services/core/commands';
import {waitForDelivery} from '../../services/feed/delivery';
import {shareOperation} from '../../services/feed/operations';
import {
  copyPreparedFile,
  type PreparedFile,
} from '../../services/media/prepareFile';
import {useOwnProfile} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useOutbox} from '../core/useOutbox';
import {useShareDrafts, type ShareDraftEntry} from './useDrafts';

interface ShareInput extends ShareContent {
  file: PreparedFile | null;
}

interface SubmissionCallbacks {
  onSaved(outcome: 'posted' | 'queued'): void;
  onRefusal(refusal: Refusal): void;
}

interface ShareSubmission {
  /** The form's entry in the outbox, while it is being sent or after it was refused. */
  entry: ShareDraftEntry | undefined;
  isPending: boolean;
  submit(input: ShareInput): void;
  cancel(): void;
}

/** Saves a share in the outbox, in place of the entry `draftSequence` if it is given, and follows its delivery. */
export function useShareSubmission(
  draftSequence: number | undefined,
  {onSaved, onRefusal}: SubmissionCallbacks,
): ShareSubmission {
  const outbox = useOutbox();
  const {isMinor} = useOwnProfile();
  const [sequence, setSequence] = useState(draftSequence);
  const entry = useShareDrafts().find(draft => draft.sequence === sequence);
  const isCancelled = useRef(false);

  const submission = useAction(
    async (platform, {kind, text, file}: ShareInput) => {
      assertCompleteShare({kind, text}, file !== null);
      if (isMinor) {
        assertNoSocialHandles({text});
      }
      isCancelled.current = false;
      const newSequence = await outbox.enqueue(shareOperation, {
        shareId: entry?.payload.shareId ?? generateId(platform),
        kind,
        text,
        file: file && (await copyPreparedFile(platform.media, file)),
        mediaUrl: null,
      });
      setSequence(newSequence);
      if (entry) {
        await outbox.discard(entry.sequence);
      }
      return waitForDelivery(outbox, newSequence);
    },
    {
      onSuccess(delivery) {
        if (!isCancelled.current) {
          onSaved(delivery === 'waiting' ? 'queued' : 'posted');
        }
      },
      onRefusal,
    },
  );
  const cancellation = useAction(
    async () => {
      if (entry) {
        isCancelled.current = true;
        await outbox.discard(entry.sequence);
      }
    },
    {onRefusal},
  );
  return {
    entry,
    isPending: submission.isPending,
    submit: submission.run,
    cancel: cancellation.run,
  };
}
