import Link from 'lucide-react-native/icons/link';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CareerFormApi} from '../../../hooks/profiles/useCareerForm';
import {useProfileSearch} from '../../../hooks/profiles/useProfileLists';
import {formatFieldError} from '../../../utils/formatRefusal';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import TextField from '../../ui/TextField';

const MAX_SUGGESTED_CLUBS = 3;

/** Takes any club name, and offers to link the row to a matching club on Verkaç. */
export default function CareerClubField({
  form: {control},
}: {
  form: CareerFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const {field: nameField, fieldState} = useController({
    control,
    name: 'clubName',
  });
  const {field: idField} = useController({control, name: 'clubId'});
  const isLinked = idField.value !== null;
  const clubs =
    useProfileSearch(isLinked ? '' : nameField.value, 'club')?.data ?? [];
  const setClub = (clubName: string, clubId: string | null): void => {
    nameField.onChange(clubName);
    idField.onChange(clubId);
  };
  return (
    <Column>
      <TextField
        ref={nameField.ref}
        label={t('profiles.careerTable.club')}
        hint={t(
          isLinked
            ? 'profiles.career.linkedClubHint'
            : 'profiles.career.clubHint',
        )}
        icon={isLinked ? Link : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        value={nameField.value}
        error={formatFieldError(fieldState.error)}
        onChangeText={text => setClub(text, null)}
      />
      {clubs.length > 0 && (
        <Card isPadded>
          {clubs.slice(0, MAX_SUGGESTED_CLUBS).map(club => (
            <ProfileRow
              key={club.userId}
              profile={club}
              avatarSize="feed"
              onPress={() => setClub(club.displayName, club.userId)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
