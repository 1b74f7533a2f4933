import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {RefusalData} from '../../../domain/refusal';
import type {OutboxEntry} from '../../services/offline/outboxTypes';
import {careerOperation} from '../../services/profiles/career';
import {profileDetailsOperation} from '../../services/profiles/details';
import {followOperation} from '../../services/profiles/follows';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';

interface UnsentChange {
  sequence: number;
  title: string;
  refusal: RefusalData | null;
  /** Absent for a change that has no form. */
  openEditor?(): void;
  discardChange(): void;
}

/** Returns the user's profile, career and follow changes that the server has not accepted. */
export function useUnsentChanges(): UnsentChange[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const toChange = (
    {sequence, refusal}: OutboxEntry,
    title: string,
    openEditor?: () => void,
  ): UnsentChange => ({
    sequence,
    title,
    refusal,
    openEditor,
    discardChange: () => outbox.discard(sequence),
  });
  return [
    ...useOutboxEntries(profileDetailsOperation).map(entry =>
      toChange(entry, t('profiles.pending.details'), () =>
        navigation.navigate('EditProfile'),
      ),
    ),
    ...useOutboxEntries(careerOperation).map(entry =>
      toChange(entry, t('profiles.pending.career'), () =>
        navigation.navigate('CareerEntry', {entryId: entry.payload.id}),
      ),
    ),
    ...useOutboxEntries(followOperation).map(entry =>
      toChange(
        entry,
        t('profiles.pending.follow', {name: entry.payload.displayName}),
      ),
    ),
  ];
}
