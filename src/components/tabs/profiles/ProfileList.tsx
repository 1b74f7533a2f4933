import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import type {PagedResourceState} from '../../../hooks/core/useResource';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import PagedList from '../../ui/PagedList';
import ProfileRow from '../../ui/ProfileRow';

interface Props {
  state: PagedResourceState<ProfileSummary>;
  emptyState: ReactElement;
}

export default function ProfileList({state, emptyState}: Props): ReactElement {
  const openProfile = useOpenProfile();
  return (
    <PagedList
      state={state}
      keyboardDismissMode="on-drag"
      keyExtractor={({userId}) => userId}
      renderItem={({item}) => (
        <View style={[commonStyles.borderBottom, styles.row]}>
          <ProfileRow profile={item} onPress={() => openProfile(item)} />
        </View>
      )}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: spacing.lg, paddingVertical: spacing.md},
});
