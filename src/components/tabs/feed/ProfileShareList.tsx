import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOptionalAccount} from '../../../hooks/accounts/useAccount';
import {useProfileShares} from '../../../hooks/feed/useShareLists';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ShareList from './ShareList';

interface Props {
  authorId: string;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Refreshes the data of `header` when the list is pulled. */
  onRefresh?(): Promise<unknown>;
}

export default function ProfileShareList({
  authorId,
  header,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useOptionalAccount();
  const shares = useProfileShares(authorId);
  const canPost = account?.id === authorId && account.accountState === 'active';
  return (
    <ShareList
      state={{
        ...shares,
        refetch: () => Promise.all([shares.refetch(), onRefresh?.()]),
      }}
      header={header}
      emptyState={
        <EmptyState
          icon={Images}
          title={t('feed.noShares')}
          message={canPost ? t('feed.noSharesHint') : undefined}>
          {canPost && (
            <Button
              size="small"
              label={t('feed.compose.title')}
              onPress={() => navigation.navigate('ComposeShare')}
            />
          )}
        </EmptyState>
      }
    />
  );
}
