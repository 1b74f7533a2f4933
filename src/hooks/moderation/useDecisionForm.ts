import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {decisionReasonSchema} from '../../../domain/moderation/cases';
import type {CaseAction, ReportCase} from '../../../domain/moderation/types';
import {generateId} from '../../services/core/commands';
import {CONSOLE_KEYS} from '../../services/moderation/resources';
import {getSuggestedReason} from '../../utils/formatModeration';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {usePlatform} from '../core/usePlatform';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

const formSchema = z.object({reason: decisionReasonSchema});

interface DecisionDraft {
  actionId: string;
  action: CaseAction;
  reportCase: ReportCase;
  status: 'open' | 'closed' | 'saved';
}

export interface DecisionForm {
  /** Null until the first call of `open`. */
  draft: DecisionDraft | null;
  form: SchemaForm<{reason: string}>;
  isPending: boolean;
  /** Reopening an unsaved draft of the same case and action keeps its text. */
  open(reportCase: ReportCase, action: CaseAction): void;
  close(): void;
  submit(): void;
}

export function useDecisionForm(): DecisionForm {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {showToast} = useFeedback();
  const [draft, setDraft] = useState<DecisionDraft | null>(null);
  const form = useSchemaForm(formSchema, {reason: ''});
  const {run, isPending} = useCommand('decideReportCase', {
    invalidates: CONSOLE_KEYS,
    onSuccess(_result, {actionId, action}) {
      setDraft(current =>
        current?.actionId === actionId
          ? {...current, status: 'saved'}
          : current,
      );
      showToast(t(`moderation.outcomes.${action}`));
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });

  return {
    draft,
    form,
    isPending,
    open(reportCase, action) {
      if (
        draft?.status === 'closed' &&
        draft.reportCase.id === reportCase.id &&
        draft.action === action
      ) {
        form.clearErrors();
        setDraft({...draft, reportCase, status: 'open'});
      } else {
        form.reset({reason: getSuggestedReason(reportCase, action)});
        setDraft({
          actionId: generateId(platform),
          action,
          reportCase,
          status: 'open',
        });
      }
    },
    close: () =>
      setDraft(current =>
        current?.status === 'open' ? {...current, status: 'closed'} : current,
      ),
    submit: form.handleSubmit(({reason}) => {
      if (draft) {
        const {actionId, action, reportCase} = draft;
        run({
          actionId,
          action,
          reason,
          caseId: reportCase.id,
          seenReportCount: reportCase.reportCount,
        });
      }
    }),
  };
}
