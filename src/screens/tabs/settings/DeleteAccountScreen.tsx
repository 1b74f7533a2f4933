import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CONFIRMATION_WORDS} from '../../../../domain/settings/confirmation';
import Button from '../../../components/ui/Button';
import FormError from '../../../components/ui/FormError';
import FormTextField from '../../../components/ui/FormTextField';
import Header from '../../../components/ui/Header';
import InfoCard from '../../../components/ui/InfoCard';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import Typography from '../../../components/ui/Typography';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useLanguage} from '../../../hooks/core/useLanguage';
import {
  useDataExport,
  useDeletionForm,
} from '../../../hooks/settings/useDataRights';

export default function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {kind} = useOwnProfile();
  const dataExport = useDataExport();
  const {form, deletion} = useDeletionForm();
  const consequences = [
    {name: 'hidden', icon: EyeOff},
    {name: kind, icon: CalendarX},
    {name: 'erased', icon: Trash},
  ] as const;
  return (
    <Screen header={<Header title={t('settings.deletion.title')} />}>
      <ScrollContent>
        <Typography role="heading" variant="title">
          {t('settings.deletion.warning')}
        </Typography>
        {consequences.map(({name, icon}) => (
          <InfoCard
            key={name}
            icon={icon}
            iconColor="body"
            title={t(`settings.deletion.${name}.title`)}
            message={t(`settings.deletion.${name}.message`)}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          icon={Download}
          label={t('settings.deletion.exportFirst')}
          isLoading={dataExport.isPending}
          onPress={dataExport.run}
        />
        <FormTextField
          control={form.control}
          name="confirmation"
          label={t('settings.deletion.confirmation', {
            word: CONFIRMATION_WORDS.delete[language],
          })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormError control={form.control} />
        <Button
          variant="danger"
          label={t('settings.deletion.submit')}
          isLoading={deletion.isPending}
          onPress={form.handleSubmit(deletion.run)}
        />
      </ScrollContent>
    </Screen>
  );
}
