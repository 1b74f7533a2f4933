import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VerificationRequest} from '../../../../domain/clubs/types';
import {MAX_DOCUMENT_COUNT} from '../../../../domain/clubs/verification';
import {useVerificationForm} from '../../../hooks/clubs/useVerification';
import {commonStyles} from '../../../styles/commonStyles';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Footer from '../../ui/Footer';
import Hint from '../../ui/Hint';
import IconButton from '../../ui/IconButton';
import IconCircle from '../../ui/IconCircle';
import ProgressBar from '../../ui/ProgressBar';
import Row from '../../ui/Row';
import ScrollContent from '../../ui/ScrollContent';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import MediaError from '../media/MediaError';
import VerificationStatus from './VerificationStatus';

export default function VerificationForm({
  rejectedRequest,
}: {
  rejectedRequest: VerificationRequest | null;
}): ReactElement {
  const {t} = useTranslation();
  const {documents, upload, submission, removeDocument} = useVerificationForm();
  const isUploading = upload.progress !== null;
  return (
    <>
      <ScrollContent>
        <VerificationStatus request={rejectedRequest} />
        <Column gap="xs">
          <SectionHeading
            title={t('clubs.verification.newDocuments')}
            count={documents.length}
          />
          <Typography color="body">
            {t('clubs.verification.instructions')}
          </Typography>
        </Column>
        {documents.map(({url, name}) => (
          <Row key={url} gap="md">
            <IconCircle icon={FileText} />
            <Typography
              variant="bodyStrong"
              numberOfLines={2}
              style={commonStyles.fill}>
              {name}
            </Typography>
            <IconButton
              icon={X}
              color="muted"
              label={`${t('clubs.verification.remove')}: ${name}`}
              onPress={() => removeDocument(url)}
            />
          </Row>
        ))}
        {upload.progress !== null && (
          <Column>
            <ProgressBar
              fraction={upload.progress}
              label={t('media.uploading.document')}
              color="accent"
            />
            <Button
              variant="secondary"
              size="small"
              label={t('media.cancelUpload')}
              onPress={upload.cancel}
            />
          </Column>
        )}
        {!isUploading && documents.length < MAX_DOCUMENT_COUNT && (
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              icon={FileUp}
              label={t('clubs.verification.addFile')}
              onPress={upload.pickDocument}
            />
            <Button
              variant="secondary"
              size="small"
              icon={Images}
              label={t('media.addPhoto')}
              onPress={upload.pickPhoto}
            />
          </ButtonRow>
        )}
        <MediaError refusal={upload.refusal} />
        <Typography variant="meta" color="muted">
          {t('clubs.verification.limits', {maxCount: MAX_DOCUMENT_COUNT})}
        </Typography>
      </ScrollContent>
      <Footer>
        <ErrorText refusal={submission.refusal} />
        <Hint icon={Lock} text={t('clubs.verification.privacy')} />
        <Button
          label={t('clubs.verification.submit')}
          isDisabled={isUploading || documents.length === 0}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      </Footer>
    </>
  );
}
