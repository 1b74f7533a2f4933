import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnreadNotices} from '../../../hooks/notices/useUnreadNotices';
import {commonStyles} from '../../../styles/commonStyles';
import CountBadge from '../../ui/CountBadge';
import Icon from '../../ui/Icon';
import Touchable from '../../ui/Touchable';

export default function NoticesButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotices().length;
  return (
    <Touchable
      aria-label={
        count > 0 ? t('notices.titleWithCount', {count}) : t('notices.title')
      }
      onPress={() => navigation.navigate('Notices')}
      style={commonStyles.center}>
      <Icon glyph={Bell} size="bar" />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: 0, right: 0},
});
