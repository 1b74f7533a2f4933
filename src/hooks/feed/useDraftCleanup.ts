import {useEffect} from 'react';
import {
  likeOperation,
  shareOperation,
  type ShareDraft,
} from '../../services/feed/operations';
import {removeDraftFiles} from '../../services/media/localMedia';
import {useFeedback} from '../core/useFeedback';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';
import {usePlatform} from '../core/usePlatform';

/** At launch, removes the files of forms that were open when the app was terminated. */
export function useOrphanedFileCleanup(): void {
  const {media, crashReporter} = usePlatform();
  const outbox = useOutbox();
  useEffect(() => {
    const draftFileNames = outbox
      .getState()
      .entries.filter(({kind}) => kind === shareOperation.kind)
      .flatMap(({payload}) => (payload as ShareDraft).file?.name ?? []);
    removeDraftFiles(media, draftFileNames).catch(crashReporter.reportError);
  }, [media, crashReporter, outbox]);
}

/** A refused like has nothing to edit, so its reason is shown and it is discarded. */
export function useRefusedLikeCleanup(): void {
  const {crashReporter} = usePlatform();
  const outbox = useOutbox();
  const {showRefusal} = useFeedback();
  const entry = useOutboxEntries(likeOperation).find(
    ({refusal}) => refusal !== null,
  );
  useEffect(() => {
    if (entry?.refusal) {
      showRefusal(entry.refusal);
      outbox.discard(entry.sequence).catch(crashReporter.reportError);
    }
  }, [entry, outbox, showRefusal, crashReporter]);
}
