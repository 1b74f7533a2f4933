import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type {ReactElement} from 'react';
import {isOverdue} from '../../../../domain/moderation/cases';
import {formatDeadline} from '../../../utils/formatModeration';
import Tag from '../../ui/Tag';

interface Props {
  dueAt: number;
  now: number;
}

export default function DeadlineTag({dueAt, now}: Props): ReactElement {
  const label = formatDeadline(dueAt, now);
  return isOverdue({dueAt}, now) ? (
    <Tag label={label} tone="danger" icon={ClockAlert} />
  ) : (
    <Tag label={label} icon={Clock} />
  );
}
