import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '../../../../domain/limits';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useOfferForm} from '../../../hooks/announcements/useOfferForm';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Footer from '../../ui/Footer';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import Hint from '../../ui/Hint';
import ProfileRow from '../../ui/ProfileRow';
import ScrollContent from '../../ui/ScrollContent';
import TrialDateFields from './TrialDateFields';

interface Props {
  applicationId: string;
  player: ProfileSummary;
}

export default function OfferForm({
  applicationId,
  player,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {form, isPending, submit} = useOfferForm(applicationId);
  const {control} = form;
  return (
    <>
      <ScrollContent>
        <Card isPadded>
          <ProfileRow profile={player} />
          {player.isMinor && (
            <Hint
              icon={ShieldCheck}
              text={t('announcements.offer.minorHint')}
            />
          )}
        </Card>
        <TrialDateFields form={form} />
        <FormTextField
          control={control}
          name="trialPlace"
          label={t('announcements.offer.trialPlace')}
        />
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('announcements.offer.note')}
          characterLimit={MAX_NOTE_LENGTH}
        />
        <Hint icon={Info} text={t('announcements.offer.hint')} />
      </ScrollContent>
      <Footer>
        <FormError control={control} />
        <Button
          label={t('announcements.offer.send')}
          isLoading={isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
