import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AnnouncementItem} from '../../../../domain/announcements/types';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import {spacing} from '../../../styles/tokens';
import Button from '../../ui/Button';

interface Props {
  item: AnnouncementItem;
  size?: 'large' | 'small';
}

export default function ApplyButton({
  item: {announcement, club},
  size,
}: Props): ReactElement {
  const {t} = useTranslation();
  const apply = useClubCommand('applyToAnnouncement', {
    successMessage: t('announcements.applied'),
  });
  const label = t('announcements.apply');
  const positionName = t(`common.positions.${announcement.position}`);
  return (
    <Button
      size={size}
      label={label}
      accessibilityLabel={`${label}: ${positionName}, ${club.displayName}`}
      isLoading={apply.isPending}
      onPress={() => apply.run({announcementId: announcement.id})}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {paddingHorizontal: spacing.xxl}});
