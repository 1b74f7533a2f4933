import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MatchFormValues} from '../../../../domain/matches/form';
import {useMatchForm} from '../../../hooks/matches/useMatchForm';
import Button from '../../ui/Button';
import Footer from '../../ui/Footer';
import FormError from '../../ui/FormError';
import ScrollContent from '../../ui/ScrollContent';
import OptionalFields from './OptionalFields';
import ScheduleFields from './ScheduleFields';
import VenueFields from './VenueFields';

interface Props {
  initialValues: MatchFormValues;
  /** Undefined for a new match. */
  matchId?: string;
}

export default function MatchForm({
  initialValues,
  matchId,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {form, isPending, submit} = useMatchForm(initialValues, matchId);
  return (
    <>
      <ScrollContent>
        <ScheduleFields form={form} />
        <VenueFields form={form} />
        <OptionalFields form={form} />
      </ScrollContent>
      <Footer>
        <FormError control={form.control} hasFieldSummary />
        <Button
          label={t(matchId ? 'common.save' : 'matches.post')}
          isLoading={isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
