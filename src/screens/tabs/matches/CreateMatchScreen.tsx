import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createFormValues,
  type MatchFormValues,
} from '../../../../domain/matches/form';
import MatchForm from '../../../components/tabs/matches/MatchForm';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import Skeleton from '../../../components/ui/Skeleton';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useLatestOwnMatch} from '../../../hooks/matches/useMatchLists';

export default function CreateMatchScreen(): ReactElement {
  const {t} = useTranslation();
  const {city} = useOwnProfile();
  const {data: previous, refusal} = useLatestOwnMatch();
  const [initialValues, setInitialValues] = useState<MatchFormValues | null>(
    null,
  );
  // The previous match only prefills the form, so the form also opens if it fails to load.
  if (!initialValues && (previous !== undefined || refusal)) {
    setInitialValues(createFormValues(city, previous ?? null, Date.now()));
  }
  return (
    <Screen header={<Header hasCloseButton title={t('matches.create')} />}>
      {initialValues ? (
        <MatchForm initialValues={initialValues} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
