import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnnouncementFilter} from '../../../../domain/announcements/commands';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useUnreadNoticeCount} from '../../../hooks/notices/useUnreadNotices';
import SegmentTabs from '../../ui/SegmentTabs';
import MyApplications from './MyApplications';
import OpenAnnouncements from './OpenAnnouncements';

export type AnnouncementsSegment = 'open' | 'applications';

interface Props {
  segment: AnnouncementsSegment;
  onSegmentChange(segment: AnnouncementsSegment): void;
}

export default function PlayerAnnouncements({
  segment,
  onSegmentChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {city} = useOwnProfile();
  const [filter, setFilter] = useState<AnnouncementFilter>({
    city,
    position: null,
  });
  const unreadCount = useUnreadNoticeCount(['clubs']);
  return (
    <>
      <SegmentTabs
        value={segment}
        onChange={onSegmentChange}
        segments={[
          {value: 'open', label: t('announcements.open')},
          {
            value: 'applications',
            label: t('announcements.myApplications'),
            count: unreadCount,
          },
        ]}
      />
      {segment === 'applications' ? (
        <MyApplications onBrowse={() => onSegmentChange('open')} />
      ) : (
        <OpenAnnouncements filter={filter} onFilterChange={setFilter} />
      )}
    </>
  );
}
