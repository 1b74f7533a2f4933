import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenDocument} from '../../../hooks/media/useOpenDocument';
import Chip from '../../ui/Chip';
import Row from '../../ui/Row';

export default function DocumentLinks({urls}: {urls: string[]}): ReactElement {
  const {t} = useTranslation();
  const openDocument = useOpenDocument();
  return (
    <Row isWrapping>
      {urls.map((url, index) => (
        <Chip
          key={url}
          icon={FileText}
          label={t('clubs.verification.document', {number: index + 1})}
          onPress={() => openDocument(url)}
        />
      ))}
    </Row>
  );
}
