import {commentContentSchema} from '../../../domain/feed/share';
import type {ShareListItem} from '../../../domain/feed/types';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {generateId} from '../../services/core/commands';
import {commentOperation} from '../../services/feed/operations';
import {useOwnProfile} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useOutbox} from '../core/useOutbox';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';
import type {CommentDraftEntry} from './useDrafts';

export interface CommentFormState {
  form: SchemaForm<{text: string}>;
  isPending: boolean;
  submit(): void;
  /** Moves a refused comment's text from the outbox into the field. */
  editDraft(entry: CommentDraftEntry): void;
}

export function useCommentForm(
  {share, author}: ShareListItem,
  onSaved: () => void,
): CommentFormState {
  const outbox = useOutbox();
  const {isMinor} = useOwnProfile();
  const form = useSchemaForm(commentContentSchema, {text: ''});
  useDiscardGuard(form.formState.isDirty);

  const submission = useAction(
    async (platform, {text}: {text: string}) => {
      if (isMinor || author.isMinor) {
        assertNoSocialHandles({text});
      }
      await outbox.enqueue(commentOperation, {
        commentId: generateId(platform),
        shareId: share.id,
        text,
      });
    },
    {
      onSuccess() {
        form.reset();
        onSaved();
      },
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );
  const editing = useAction(
    async (_platform, {sequence, payload}: CommentDraftEntry) => {
      form.setValue(
        'text',
        `${payload.text}\n${form.getValues('text')}`.trim(),
        {shouldDirty: true},
      );
      form.setFocus('text');
      await outbox.discard(sequence);
    },
    {onRefusal: refusal => setFormRefusal(form, refusal)},
  );
  return {
    form,
    isPending: submission.isPending,
    submit: form.handleSubmit(submission.run),
    editDraft: editing.run,
  };
}
