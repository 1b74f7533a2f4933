import type {StaticScreenProps} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  FOLLOW_DIRECTIONS,
  type FollowDirection,
} from '../../../../domain/profiles/types';
import ProfileList from '../../../components/tabs/profiles/ProfileList';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import Hint from '../../../components/ui/Hint';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import {useProfile} from '../../../hooks/profiles/useProfile';
import {useFollowList} from '../../../hooks/profiles/useProfileLists';
import {spacing} from '../../../styles/tokens';

export default function FollowsScreen({
  route,
}: StaticScreenProps<{
  userId: string;
  direction: FollowDirection;
}>): ReactElement {
  const {t} = useTranslation();
  const {userId} = route.params;
  const [direction, setDirection] = useState(route.params.direction);
  const {data: profile} = useProfile(userId);
  const state = useFollowList(userId, direction);
  return (
    <Screen header={<Header title={profile?.displayName} />}>
      <SegmentTabs
        value={direction}
        onChange={setDirection}
        segments={FOLLOW_DIRECTIONS.map(value => ({
          value,
          label: t(`profiles.follow.tabs.${value}`),
        }))}
      />
      <View style={styles.hint}>
        <Hint icon={Info} text={t('profiles.follow.minorsHint')} />
      </View>
      <ProfileList
        key={direction}
        state={state}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`profiles.follow.empty.${direction}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
