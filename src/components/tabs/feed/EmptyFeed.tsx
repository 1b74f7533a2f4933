import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import SuggestedPlayers from '../profiles/SuggestedPlayers';

export default function EmptyFeed(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon={UsersRound} title={t('feed.empty')}>
        <Button
          variant="secondary"
          size="small"
          icon={Search}
          label={t('feed.findPlayers')}
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
      <SuggestedPlayers />
    </>
  );
}
