import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {canTransition} from '../../../../domain/announcements/stateMachine';
import type {Applicant} from '../../../../domain/announcements/types';
import {useEndApplication} from '../../../hooks/announcements/useEndApplication';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';

const CLUB_EVENTS = ['reject', 'shortlist', 'offer'] as const;

/** One button for each transition that the club can make. */
export default function ApplicantActions({
  applicant: {application, profile},
}: {
  applicant: Applicant;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reject = useEndApplication('reject');
  const shortlist = useClubCommand('shortlistApplication');
  const {id: applicationId, playerId} = application;
  const handlers = {
    reject: () => reject.run({applicationId}),
    shortlist: () => shortlist.run({applicationId}),
    offer: () => navigation.navigate('MakeOffer', {applicationId, playerId}),
  };
  const events = CLUB_EVENTS.filter(event => canTransition(application, event));
  if (events.length === 0) {
    return null;
  }
  return (
    <ButtonRow>
      {events.map(event => {
        const label = t(`announcements.actions.${event}`);
        return (
          <Button
            key={event}
            variant={event === 'offer' ? 'primary' : 'secondary'}
            size="small"
            label={label}
            accessibilityLabel={`${label}: ${profile.displayName}`}
            isDisabled={reject.isPending || shortlist.isPending}
            onPress={handlers[event]}
          />
        );
      })}
    </ButtonRow>
  );
}
