import {StackActions, useNavigation} from '@react-navigation/native';
import {
  announcementDetailsSchema,
  type AnnouncementFormValues,
} from '../../../domain/announcements/details';
import type {AnnouncementDetails} from '../../../domain/announcements/types';
import {CLUB_QUERY_KEYS} from '../../services/clubs/resources';
import {callCommand} from '../../services/core/commands';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useGeneratedId} from '../core/useGeneratedId';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

interface AnnouncementFormState {
  form: SchemaForm<AnnouncementFormValues, AnnouncementDetails>;
  isPending: boolean;
  submit(): void;
}

/** Edits the announcement `editedId`, or creates one if it is undefined. */
export function useAnnouncementForm(
  initialValues: AnnouncementFormValues,
  editedId?: string,
): AnnouncementFormState {
  const navigation = useNavigation();
  const newId = useGeneratedId();
  const announcementId = editedId ?? newId;
  const form = useSchemaForm(announcementDetailsSchema, initialValues);
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const {run, isPending} = useAction(
    async (platform, details: AnnouncementDetails) => {
      const input = {...details, announcementId};
      // After a lost reply the announcement already exists, and the form may have changed since.
      const isCreated =
        !editedId &&
        (await callCommand(platform, 'createAnnouncement', input)).isCreated;
      if (!isCreated) {
        await callCommand(platform, 'editAnnouncement', input);
      }
    },
    {
      invalidates: CLUB_QUERY_KEYS,
      onSuccess() {
        allowExit();
        navigation.dispatch(
          editedId
            ? StackActions.pop()
            : StackActions.replace('Announcement', {announcementId}),
        );
      },
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );
  return {form, isPending, submit: form.handleSubmit(run)};
}
