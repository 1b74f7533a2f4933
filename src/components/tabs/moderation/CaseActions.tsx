import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {CaseAction, ReportCase} from '../../../../domain/moderation/types';
import {spacing} from '../../../styles/tokens';
import {formatActionLabel} from '../../../utils/formatModeration';
import Button from '../../ui/Button';
import Row from '../../ui/Row';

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

/** Two buttons per line. */
export default function CaseActions({
  reportCase,
  actions,
  onSelect,
}: Props): ReactElement {
  return (
    <Row isWrapping align="stretch" style={styles.actions}>
      {actions.map(action => (
        <Button
          key={action}
          size="small"
          variant={BUTTON_VARIANTS[action]}
          icon={action === 'hide' ? EyeOff : undefined}
          label={formatActionLabel(action, reportCase.targetType)}
          onPress={() => onSelect(reportCase, action)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {rowGap: spacing.sm},
  button: {flexGrow: 1, flexBasis: '45%'},
});
