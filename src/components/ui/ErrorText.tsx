import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {RefusalData} from '../../../domain/refusal';
import {commonStyles} from '../../styles/commonStyles';
import {formatRefusal} from '../../utils/formatRefusal';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

interface Props {
  refusal?: RefusalData | null;
  message?: string;
}

/** Shows `refusal` or `message`, and nothing if both are absent. */
export default function ErrorText({
  refusal,
  message,
}: Props): ReactElement | null {
  const text = refusal ? formatRefusal(refusal) : message;
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  if (!text) {
    return null;
  }
  return (
    <Row role="alert" align="flex-start">
      <Icon glyph={CircleAlert} size="inline" color="danger" />
      <Typography variant="meta" color="danger" style={commonStyles.shrink}>
        {text}
      </Typography>
    </Row>
  );
}
