import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ProfileSummary} from '../../../domain/profiles/types';

/** Returns a stable function that opens a player's profile or a club's page. */
export function useOpenProfile(): (
  profile: Pick<ProfileSummary, 'userId' | 'kind'>,
) => void {
  const navigation = useNavigation();
  return useCallback(
    ({userId, kind}) =>
      navigation.dispatch(
        kind === 'club'
          ? StackActions.push('Club', {clubId: userId})
          : StackActions.push('Profile', {userId}),
      ),
    [navigation],
  );
}
