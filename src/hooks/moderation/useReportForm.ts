import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod/v3';
import {reportDetailsSchema} from '../../../domain/moderation/reports';
import type {ReportTarget} from '../../../domain/moderation/types';
import {generateId} from '../../services/core/commands';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {usePlatform} from '../core/usePlatform';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

interface ReportForm {
  form: SchemaForm<
    z.input<typeof reportDetailsSchema>,
    z.output<typeof reportDetailsSchema>
  >;
  isPending: boolean;
  submit(): void;
}

/** The input and the report's id last until the report is sent or the target changes. */
export function useReportForm(
  {targetType, targetId}: ReportTarget,
  onSent: () => void,
): ReportForm {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {showToast} = useFeedback();
  const form = useSchemaForm(reportDetailsSchema, {reason: null, note: ''});
  const reportId = useRef<string | null>(null);

  const resetDraft = (): void => {
    form.reset();
    reportId.current = null;
  };
  const handleTargetChange = useEffectEvent(resetDraft);
  useEffect(() => handleTargetChange(), [targetType, targetId]);

  const {run, isPending} = useCommand('submitReport', {
    onSuccess() {
      resetDraft();
      onSent();
      showToast(t('moderation.report.sent'));
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  const submit = form.handleSubmit(details => {
    reportId.current ??= generateId(platform);
    run({...details, targetType, targetId, reportId: reportId.current});
  });
  return {form, isPending, submit};
}
