import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../../hooks/core/useIsOnline';
import {useOutboxProgress} from '../../../hooks/core/useOutbox';
import type {ShareDraftEntry} from '../../../hooks/feed/useDrafts';
import {commonStyles} from '../../../styles/commonStyles';
import {formatMegabytes} from '../../../utils/formatMedia';
import Card from '../../ui/Card';
import ProgressBar from '../../ui/ProgressBar';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

/** Renders nothing unless the entry's file is being sent. */
export default function UploadProgress({
  entry,
}: {
  entry: ShareDraftEntry;
}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const progress = useOutboxProgress(entry.sequence);
  const {file, mediaUrl} = entry.payload;
  if (!file || progress === null || !isOnline) {
    return null;
  }
  const fraction = mediaUrl === null ? progress : 1;
  const label = t(`media.uploading.${file.kind}`);
  return (
    <Card isPadded>
      <Row>
        <View style={commonStyles.fill}>
          <Typography variant="bodyStrong">{label}</Typography>
          <Typography variant="meta" color="muted">
            {formatMegabytes(fraction * file.byteCount)} /{' '}
            {formatMegabytes(file.byteCount)}
          </Typography>
        </View>
        <Typography variant="figure">
          {t('media.percent', {percent: Math.round(fraction * 100)})}
        </Typography>
      </Row>
      <ProgressBar fraction={fraction} label={label} color="accent" />
    </Card>
  );
}
