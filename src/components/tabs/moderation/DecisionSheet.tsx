import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '../../../../domain/limits';
import {REPORT_REASONS} from '../../../../domain/moderation/types';
import type {DecisionForm} from '../../../hooks/moderation/useDecisionForm';
import {formatActionLabel} from '../../../utils/formatModeration';
import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import Field from '../../ui/Field';
import FormControl from '../../ui/FormControl';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import Row from '../../ui/Row';
import Sheet from '../../ui/Sheet';
import Typography from '../../ui/Typography';

const RULES = REPORT_REASONS.filter(reason => reason !== 'other');

export default function DecisionSheet({
  decision,
}: {
  decision: DecisionForm;
}): ReactElement | null {
  const {t} = useTranslation();
  const {draft, form, isPending, close, submit} = decision;
  if (!draft) {
    return null;
  }
  const {action, reportCase, status} = draft;
  const label = formatActionLabel(action, reportCase.targetType);
  return (
    <Sheet
      title={label}
      isOpen={status === 'open'}
      onClose={close}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant={action === 'suspend' ? 'danger' : 'primary'}
            label={label}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <Typography color="body">
        {t(`moderation.decision.effects.${action}`)}
      </Typography>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.reason')}
        hint={t(
          action === 'dismiss'
            ? 'moderation.decision.logHint'
            : 'moderation.decision.authorHint',
        )}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {(action === 'hide' || action === 'suspend') && (
        <FormControl control={form.control} name="reason">
          {({value, onChange}) => (
            <Field label={t('moderation.decision.presets')}>
              <Row isWrapping>
                {RULES.map(rule => {
                  const text = t(`moderation.rules.${rule}.text`);
                  return (
                    <Chip
                      key={rule}
                      label={t(`moderation.rules.${rule}.name`)}
                      isSelected={value === text}
                      onPress={() => onChange(text)}
                    />
                  );
                })}
              </Row>
            </Field>
          )}
        </FormControl>
      )}
    </Sheet>
  );
}
