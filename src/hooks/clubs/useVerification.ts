import {useState} from 'react';
import type {VerificationRequest} from '../../../domain/clubs/types';
import {getVerificationRequestResource} from '../../services/clubs/resources';
import {useAccount} from '../accounts/useAccount';
import {useCommand, type Action} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useLiveResource, type LiveResourceState} from '../core/useLiveResource';
import {
  useDocumentUpload,
  type UploadedDocument,
} from '../media/useDocumentUpload';

/** The manager's latest request, or null if there is none. */
export function useVerificationRequest(): LiveResourceState<VerificationRequest | null> {
  return useLiveResource(getVerificationRequestResource(useAccount().id));
}

interface VerificationFormState {
  documents: UploadedDocument[];
  upload: ReturnType<typeof useDocumentUpload>;
  submission: Action<void>;
  removeDocument(url: string): void;
}

export function useVerificationForm(): VerificationFormState {
  const [documents, setDocuments] = useState<UploadedDocument[]>([]);
  const allowExit = useDiscardGuard(documents.length > 0);
  const submission = useCommand('submitVerification', {onSuccess: allowExit});
  const upload = useDocumentUpload(document => {
    submission.reset();
    setDocuments(current => [...current, document]);
  });
  return {
    documents,
    upload,
    submission: {
      ...submission,
      run: () => submission.run({docUrls: documents.map(({url}) => url)}),
    },
    removeDocument: url =>
      setDocuments(current => current.filter(document => document.url !== url)),
  };
}
