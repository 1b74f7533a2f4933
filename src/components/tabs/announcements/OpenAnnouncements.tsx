import Megaphone from 'lucide-react-native/icons/megaphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncementList} from '../../../hooks/announcements/useAnnouncements';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import AnnouncementCard from './AnnouncementCard';
import AnnouncementFilters, {type FilterProps} from './AnnouncementFilters';

export default function OpenAnnouncements({
  filter,
  onFilterChange,
}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const announcements = useAnnouncementList(filter);
  const isFiltered = filter.city !== null || filter.position !== null;
  return (
    <>
      <AnnouncementFilters filter={filter} onFilterChange={onFilterChange} />
      <PagedList
        state={announcements}
        keyExtractor={({announcement}) => announcement.id}
        renderItem={({item}) => <AnnouncementCard item={item} />}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('announcements.empty.open.title')}
            message={t(
              isFiltered
                ? 'announcements.empty.open.message'
                : 'announcements.empty.club',
            )}>
            {isFiltered && (
              <Button
                variant="secondary"
                size="small"
                label={t('announcements.filters.clear')}
                onPress={() => onFilterChange({city: null, position: null})}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
