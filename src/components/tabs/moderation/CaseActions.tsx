import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import type {CaseAction, ReportCase} from '../../../../domain/moderation/types';
import {formatActionLabel} from '../../../utils/formatModeration';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';

const BUTTON_VARIANTS = {
  dismiss: 'outline',
  hide: 'primary',
  restore: 'secondary',
  suspend: 'danger',
  reinstate: 'secondary',
} as const;

interface Props {
  reportCase: ReportCase;
  actions: CaseAction[];
  onSelect(reportCase: ReportCase, action: CaseAction): void;
}

export default function CaseActions({
  reportCase,
  actions,
  onSelect,
}: Props): ReactElement {
  return (
    <ButtonRow>
      {actions.map(action => (
        <Button
          key={action}
          size="small"
          variant={BUTTON_VARIANTS[action]}
          icon={action === 'hide' ? EyeOff : undefined}
          label={formatActionLabel(action, reportCase.targetType)}
          onPress={() => onSelect(reportCase, action)}
        />
      ))}
    </ButtonRow>
  );
}
