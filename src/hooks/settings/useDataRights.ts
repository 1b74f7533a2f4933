import {useTranslation} from 'react-i18next';
import type {CommandInput} from '../../../domain/commands';
import {deletionSchema} from '../../../domain/settings/confirmation';
import {sharePersonalData} from '../../services/settings/dataExport';
import {useSession} from '../accounts/useSession';
import {
  useAction,
  useCommand,
  type Action,
  type CommandAction,
} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

export function useDataExport(): Action<void> {
  const {showRefusal} = useFeedback();
  return useAction(sharePersonalData, {onRefusal: showRefusal});
}

interface DeletionForm {
  form: SchemaForm<CommandInput<'deleteAccount'>>;
  deletion: CommandAction<'deleteAccount'>;
}

export function useDeletionForm(): DeletionForm {
  const {t} = useTranslation();
  const {signOutAndErase} = useSession();
  const {showToast} = useFeedback();
  const form = useSchemaForm(deletionSchema, {confirmation: ''});
  const deletion = useCommand('deleteAccount', {
    onSuccess() {
      showToast(t('settings.deletion.done'));
      void signOutAndErase();
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  return {form, deletion};
}
