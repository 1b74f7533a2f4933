import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useLoadFailure} from '../../../hooks/media/useLoadFailure';
import {useMediaUri} from '../../../hooks/media/useMediaUri';
import {commonStyles} from '../../../styles/commonStyles';
import MediaImage from '../../ui/MediaImage';
import Touchable from '../../ui/Touchable';
import MediaFailure from './MediaFailure';
import PhotoViewer from './PhotoViewer';

interface Props {
  url: string;
  /** Fills the frame instead of fitting inside it. */
  isCropped: boolean;
}

export default function SharePhoto({url, isCropped}: Props): ReactElement {
  const {t} = useTranslation();
  const viewer = useDisclosure();
  const {hasFailed, reportFailure, retry} = useLoadFailure(useMediaUri(url));
  if (hasFailed) {
    return <MediaFailure onRetry={retry} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('media.openPhoto')}
        onPress={viewer.open}
        style={commonStyles.fill}>
        <MediaImage
          url={url}
          contentFit={isCropped ? 'cover' : 'contain'}
          onError={reportFailure}
        />
      </Touchable>
      {viewer.isOpen && <PhotoViewer url={url} onClose={viewer.close} />}
    </>
  );
}
