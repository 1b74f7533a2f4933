import {useNavigation} from '@react-navigation/native';
import {
  createOfferFormValues,
  offerFormSchema,
  type OfferFormValues,
} from '../../../domain/announcements/offer';
import type {Offer} from '../../../domain/announcements/types';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {useCommand} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

export type OfferFormApi = SchemaForm<OfferFormValues, Offer>;

interface OfferFormState {
  form: OfferFormApi;
  isPending: boolean;
  submit(): void;
}

export function useOfferForm(applicationId: string): OfferFormState {
  const navigation = useNavigation();
  const form = useSchemaForm(
    offerFormSchema,
    createOfferFormValues(Date.now()),
  );
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const {run, isPending} = useCommand('makeOffer', {
    invalidates: CLUB_QUERY_KEYS,
    onSuccess() {
      allowExit();
      navigation.goBack();
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  return {
    form,
    isPending,
    submit: form.handleSubmit(offer => run({...offer, applicationId})),
  };
}
