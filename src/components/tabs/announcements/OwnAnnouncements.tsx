import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Announcement} from '../../../../domain/announcements/types';
import {useOwnAnnouncements} from '../../../hooks/announcements/useAnnouncements';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import PagedList from '../../ui/PagedList';
import SegmentTabs from '../../ui/SegmentTabs';
import AnnouncementRow from './AnnouncementRow';
import {listStyles} from './listStyles';

export default function OwnAnnouncements(): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Announcement['state']>('open');
  const announcements = useOwnAnnouncements(segment);
  const emptyKey = segment === 'open' ? 'ownOpen' : 'ownClosed';
  return (
    <>
      <SegmentTabs
        value={segment}
        onChange={setSegment}
        segments={[
          {value: 'open', label: t('announcements.open')},
          {value: 'closed', label: t('announcements.closed')},
        ]}
      />
      <PagedList
        state={announcements}
        contentContainerStyle={listStyles.content}
        keyExtractor={({announcement}) => announcement.id}
        renderItem={({item}) => (
          <Card style={listStyles.card}>
            <AnnouncementRow item={item} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t(`announcements.empty.${emptyKey}.title`)}
            message={t(`announcements.empty.${emptyKey}.message`)}
          />
        }
      />
    </>
  );
}
