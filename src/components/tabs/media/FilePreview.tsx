import type {ReactElement} from 'react';
import {useFileUri} from '../../../hooks/media/useFileUri';
import type {PreparedFile} from '../../../services/media/prepareFile';
import ShareMedia from './ShareMedia';

/** A photo or clip that is still on the device. */
export default function FilePreview({
  file,
}: {
  file: PreparedFile;
}): ReactElement {
  const mediaUrl = useFileUri(file) ?? null;
  const kind = file.kind === 'video' ? 'video' : 'photo';
  return <ShareMedia share={{kind, mediaUrl, durationSec: file.durationSec}} />;
}
