import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ClubForm from '../../../components/tabs/clubs/ClubForm';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useOwnClub} from '../../../hooks/clubs/useClub';

export default function EditClubScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useOwnClub();
  return (
    <Screen header={<Header hasCloseButton title={t('clubs.edit')} />}>
      <ResourceView state={state}>
        {club => <ClubForm club={club} />}
      </ResourceView>
    </Screen>
  );
}
