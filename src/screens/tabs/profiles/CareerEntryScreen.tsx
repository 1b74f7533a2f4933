import type {StaticScreenProps} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CAREER_STATISTICS} from '../../../../domain/profiles/career';
import CareerClubField from '../../../components/tabs/profiles/CareerClubField';
import Button from '../../../components/ui/Button';
import EqualColumns from '../../../components/ui/EqualColumns';
import FormError from '../../../components/ui/FormError';
import FormTextField from '../../../components/ui/FormTextField';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useCareerForm} from '../../../hooks/profiles/useCareerForm';

export default function CareerEntryScreen({
  route,
}: StaticScreenProps<{entryId?: string} | undefined>): ReactElement {
  const {t} = useTranslation();
  const entryId = route.params?.entryId;
  const {form, isPending, submit, deleteEntry} = useCareerForm(entryId);
  const {control} = form;
  return (
    <Screen
      header={
        <Header
          hasCloseButton
          title={t(entryId ? 'profiles.career.edit' : 'profiles.career.add')}
          actions={
            entryId !== undefined && (
              <IconButton
                icon={Trash}
                color="danger"
                label={t('common.delete')}
                onPress={deleteEntry}
              />
            )
          }
        />
      }
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('common.save')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <ScrollContent>
        <CareerClubField form={form} />
        <FormTextField
          control={control}
          name="season"
          label={t('profiles.careerTable.season')}
          hint={t('profiles.career.seasonHint')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <EqualColumns>
          {CAREER_STATISTICS.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`profiles.careerTable.${name}`)}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
            />
          ))}
        </EqualColumns>
      </ScrollContent>
    </Screen>
  );
}
