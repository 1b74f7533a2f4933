import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../../../domain/time';
import {useNow} from '../../../hooks/core/useNow';
import {MAX_RECORDING_SECONDS} from '../../../platform/media';
import {formatClipDuration} from '../../../utils/formatMedia';
import Column from '../../ui/Column';
import ProgressBar from '../../ui/ProgressBar';
import Typography from '../../ui/Typography';

const UPDATE_INTERVAL_MS = 100;

/** Shows the time since it was mounted. */
export default function RecordingProgress(): ReactElement {
  const {t} = useTranslation();
  const now = useNow(UPDATE_INTERVAL_MS);
  const [startedAt] = useState(now);
  const seconds = Math.min(
    (now - startedAt) / SECOND_MS,
    MAX_RECORDING_SECONDS,
  );
  return (
    <Column>
      <Typography variant="smallFigure" align="center">
        {formatClipDuration(seconds)}
      </Typography>
      <ProgressBar
        fraction={seconds / MAX_RECORDING_SECONDS}
        label={t('media.camera.recording')}
        color="danger"
      />
    </Column>
  );
}
