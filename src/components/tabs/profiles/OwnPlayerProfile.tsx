import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEditedProfile} from '../../../hooks/profiles/useProfile';
import Button from '../../ui/Button';
import Hint from '../../ui/Hint';
import HiddenNotice from '../moderation/HiddenNotice';
import PlayerProfile from './PlayerProfile';
import UnsentChanges from './UnsentChanges';

export default function OwnPlayerProfile(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useEditedProfile();
  return (
    <PlayerProfile profile={profile} isOwn>
      {profile.hidden && (
        <HiddenNotice
          target={{targetType: 'profile', targetId: profile.userId}}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        label={t('profiles.editor.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <UnsentChanges />
      {!profile.openToVisitors && (
        <Hint
          icon={ShieldCheck}
          text={t(
            profile.isMinor
              ? 'profiles.minorPrivacy'
              : 'profiles.closedToVisitors',
          )}
        />
      )}
    </PlayerProfile>
  );
}
