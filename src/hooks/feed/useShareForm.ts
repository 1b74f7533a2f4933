import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  shareContentSchema,
  type ShareContent,
} from '../../../domain/feed/share';
import type {ShareKind} from '../../../domain/feed/types';
import {sanitizeText} from '../../../domain/text';
import {
  copyPreparedFile,
  type PreparedFile,
} from '../../services/media/prepareFile';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';
import {useMediaPicker, type MediaPickerState} from '../media/useMediaPicker';
import {useOwnedFile} from '../media/useOwnedFile';
import {useShareDrafts, type ShareDraftEntry} from './useDrafts';
import {useShareSubmission} from './useShareSubmission';
import {useTextBackup} from './useTextBackup';

interface ShareFormState {
  form: SchemaForm<ShareContent>;
  kind: ShareKind;
  /** Null unless a file of the selected kind has been picked. */
  file: PreparedFile | null;
  picker: MediaPickerState;
  isPending: boolean;
  /** The outbox entry while it is being sent. */
  sendingEntry: ShareDraftEntry | undefined;
  selectKind(kind: ShareKind): void;
  removeFile(): void;
  submit(): void;
  cancelUpload(): void;
}

/** Composes a new share, or edits the refused outbox entry `draftSequence`. */
export function useShareForm(draftSequence?: number): ShareFormState {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const draft = useShareDrafts().find(
    ({sequence}) => sequence === draftSequence,
  )?.payload;
  const form = useSchemaForm(shareContentSchema, {
    kind: draft?.kind ?? 'photo',
    text: draft?.text ?? '',
  });
  const {kind, text} = form.watch();

  const [ownedFile, setOwnedFile] = useOwnedFile();
  const file = ownedFile?.kind === kind ? ownedFile : null;
  const picker = useMediaPicker(
    kind === 'video' ? 'video' : 'photo',
    pickedFile => {
      setOwnedFile(pickedFile);
      form.clearErrors('root');
    },
  );
  useTextBackup(text, picker.isPreparing, savedText =>
    form.setValue('text', savedText),
  );

  const fileCopy = useAction(
    ({media}, draftFile: PreparedFile) => copyPreparedFile(media, draftFile),
    {
      onSuccess: copiedFile => setOwnedFile(copiedFile),
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );
  const loadDraftFile = useEffectEvent(
    () => draft?.file && fileCopy.run(draft.file),
  );
  useEffect(() => {
    loadDraftFile();
  }, []);

  const {entry, isPending, submit, cancel} = useShareSubmission(draftSequence, {
    onSaved(outcome) {
      showToast(t(`feed.compose.${outcome}`));
      allowExit();
      // The user may have closed the screen while the upload continued.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  const allowExit = useDiscardGuard(
    sanitizeText(text) !== (entry?.payload.text ?? '') ||
      file?.byteCount !== entry?.payload.file?.byteCount,
  );

  return {
    form,
    kind,
    file,
    picker,
    isPending,
    sendingEntry: isPending ? entry : undefined,
    selectKind(selectedKind) {
      if (!isPending && !picker.isPreparing) {
        form.setValue('kind', selectedKind);
        form.clearErrors();
        picker.clearRefusal();
      }
    },
    removeFile: () => setOwnedFile(null),
    submit: form.handleSubmit(content => submit({...content, file})),
    cancelUpload: cancel,
  };
}
