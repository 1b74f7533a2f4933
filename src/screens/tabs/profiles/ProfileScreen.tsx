import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import OtherPlayerProfile from '../../../components/tabs/profiles/OtherPlayerProfile';
import OwnPlayerProfile from '../../../components/tabs/profiles/OwnPlayerProfile';
import ProfileActions from '../../../components/tabs/profiles/ProfileActions';
import ProfileUnavailable from '../../../components/tabs/profiles/ProfileUnavailable';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import {useProfile} from '../../../hooks/profiles/useProfile';

/** Shows a player. The id of a club forwards to the club's page. */
export default function ProfileScreen({
  route,
}: StaticScreenProps<{userId: string}>): ReactElement {
  const navigation = useNavigation();
  const {userId} = route.params;
  const state = useProfile(userId);
  const isOwn = useActiveProfile()?.userId === userId;
  const isClub = state.data?.kind === 'club';
  const player = isClub ? undefined : state.data;
  useEffect(() => {
    if (isClub) {
      navigation.dispatch(StackActions.replace('Club', {clubId: userId}));
    }
  }, [isClub, navigation, userId]);

  return (
    <Screen
      isReconnecting={state.isReconnecting}
      header={
        <Header actions={player && <ProfileActions profile={player} />} />
      }>
      {state.isUnavailable ? (
        <ProfileUnavailable />
      ) : (
        <ResourceView state={{...state, data: player}}>
          {profile =>
            isOwn ? (
              <OwnPlayerProfile />
            ) : (
              <OtherPlayerProfile key={userId} profile={profile} />
            )
          }
        </ResourceView>
      )}
    </Screen>
  );
}
