import {FlashList} from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RosterMember} from '../../../../domain/clubs/types';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import SectionHeading from '../../ui/SectionHeading';
import ManagedRosterRow from './ManagedRosterRow';
import PendingInvitations from './PendingInvitations';
import RosterRow from './RosterRow';

interface Props {
  roster: RosterMember[];
  isManager: boolean;
}

export default function RosterList({roster, isManager}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <FlashList
      data={roster}
      keyExtractor={({profile}) => profile.userId}
      renderItem={({item}) =>
        isManager ? <ManagedRosterRow {...item} /> : <RosterRow {...item} />
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={commonStyles.gutter}
      ListHeaderComponent={
        <Column gap="xxl" style={styles.header}>
          {isManager && <PendingInvitations />}
          {roster.length > 0 && (
            <SectionHeading
              title={t('clubs.playerCount', {count: roster.length})}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          title={t('clubs.roster.empty')}
          message={t(
            isManager ? 'clubs.roster.ownEmptyHint' : 'clubs.roster.emptyHint',
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
});
