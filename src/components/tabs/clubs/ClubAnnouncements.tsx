import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {commonStyles} from '../../../styles/commonStyles';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import AnnouncementRow from '../announcements/AnnouncementRow';

export default function ClubAnnouncements({
  items,
}: {
  items: AnnouncementItem[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="md">
      <SectionHeading title={t('announcements.open')} count={items.length} />
      {items.length === 0 ? (
        <Typography color="muted">{t('announcements.empty.club')}</Typography>
      ) : (
        <Card>
          {items.map((item, index) => (
            <View
              key={item.announcement.id}
              style={index > 0 && commonStyles.borderTop}>
              <AnnouncementRow item={item} />
            </View>
          ))}
        </Card>
      )}
    </Column>
  );
}
