import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShareListItem} from '../../../../domain/feed/types';
import {MINUTE_MS} from '../../../../domain/time';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import {useNow} from '../../../hooks/core/useNow';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {spacing} from '../../../styles/tokens';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import IconButton from '../../ui/IconButton';
import ProfileRow from '../../ui/ProfileRow';

interface Props {
  item: ShareListItem;
  onOpenMenu(): void;
}

export default function ShareAuthor({
  item: {share, author},
  onOpenMenu,
}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  const openProfile = useOpenProfile();
  const isActive = useAccountPhase() === 'active';
  return (
    <ProfileRow
      profile={author}
      avatarSize="feed"
      subtitle={joinDetails(
        formatRole(author),
        formatElapsedTime(share.createdAt, now),
      )}
      onPress={() => openProfile(author)}
      trailing={
        isActive && (
          <View style={styles.menuButton}>
            <IconButton
              icon={Ellipsis}
              color="muted"
              label={t('feed.menu.share.open')}
              onPress={onOpenMenu}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  menuButton: {marginRight: -spacing.md},
});
