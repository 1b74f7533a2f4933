import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '../../../../domain/limits';
import {REASONS_BY_TARGET_TYPE} from '../../../../domain/moderation/reports';
import type {ReportTarget} from '../../../../domain/moderation/types';
import {useReportForm} from '../../../hooks/moderation/useReportForm';
import Button from '../../ui/Button';
import FormControl from '../../ui/FormControl';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import Hint from '../../ui/Hint';
import Sheet from '../../ui/Sheet';
import ReasonField from './ReasonField';

interface Props {
  target: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

/** Keep it mounted while it is closed, so that a typed note survives an accidental dismissal. */
export default function ReportSheet({
  target,
  isOpen,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {form, isPending, submit} = useReportForm(target, onClose);
  return (
    <Sheet
      title={t(`moderation.targets.${target.targetType}.report`)}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('moderation.report.submit')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <Hint icon={Lock} text={t('moderation.report.anonymity')} />
      <FormControl control={form.control} name="reason">
        {controlProps => (
          <ReasonField
            {...controlProps}
            reasons={REASONS_BY_TARGET_TYPE[target.targetType]}
          />
        )}
      </FormControl>
      <FormTextField
        control={form.control}
        name="note"
        label={t('moderation.report.note')}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
