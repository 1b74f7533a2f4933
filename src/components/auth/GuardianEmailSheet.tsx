import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGuardianForm} from '../../hooks/accounts/useConsentLink';
import Button from '../ui/Button';
import FormError from '../ui/FormError';
import FormTextField, {EMAIL_INPUT_PROPS} from '../ui/FormTextField';
import Sheet, {type SheetProps} from '../ui/Sheet';

export default function GuardianEmailSheet(
  sheetProps: SheetProps,
): ReactElement {
  const {t} = useTranslation();
  const {form, isPending, submit} = useGuardianForm(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={t('accounts.consent.sendToNewAddress')}
          isLoading={isPending}
          onPress={submit}
        />
      }>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="guardianEmail"
        label={t('accounts.agreement.guardianEmail')}
        hint={t('accounts.consent.oldLinkEnds')}
        icon={Mail}
        autoComplete="off"
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
