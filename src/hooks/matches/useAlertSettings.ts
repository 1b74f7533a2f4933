import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  alertSettingsSchema,
  type AlertSettings,
} from '../../../domain/matches/alerts';
import {
  getAlertSettingsResource,
  saveAlertSettings,
} from '../../services/matches/alertSettings';
import {useOwnProfile} from '../accounts/useAccount';
import {useAction, type Action} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {useResource, type ResourceState} from '../core/useResource';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

export function useAlertSettings(): ResourceState<AlertSettings | null> {
  return useResource(getAlertSettingsResource(useOwnProfile().userId));
}

interface AlertForm {
  form: SchemaForm<AlertSettings>;
  /** Null turns the alerts off. */
  save: Action<AlertSettings | null>;
}

export function useAlertForm(savedSettings: AlertSettings | null): AlertForm {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const {showToast} = useFeedback();
  const {userId, city, positions} = useOwnProfile();
  const form = useSchemaForm(
    alertSettingsSchema,
    savedSettings ?? {
      city,
      districts: [],
      timeRanges: ['weekday_evening', 'weekend_day', 'weekend_evening'],
      isKeeperOnly: positions[0] === 'GK',
      sendsEmail: false,
    },
  );
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const queryKey = getAlertSettingsResource(userId).key;
  const save = useAction(
    (platform, settings: AlertSettings | null) =>
      saveAlertSettings(platform, userId, settings),
    {
      invalidates: [queryKey],
      onSuccess(_result, settings) {
        // The form reopens with the cached settings, before a refetch can answer.
        queryClient.setQueryData(queryKey, settings && {...settings, userId});
        showToast(
          t(settings ? 'matches.alerts.saved' : 'matches.alerts.turnedOff'),
        );
        allowExit();
        navigation.goBack();
      },
      onRefusal: refusal => setFormRefusal(form, refusal),
    },
  );
  return {form, save};
}
