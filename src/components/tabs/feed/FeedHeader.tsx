import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, sizes, spacing} from '../../../styles/tokens';
import IconButton from '../../ui/IconButton';
import Logo from '../../ui/Logo';
import Row from '../../ui/Row';
import NoticesButton from '../notices/NoticesButton';

export default function FeedHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={[commonStyles.borderBottom, styles.header]}>
      <Row style={commonStyles.fill}>
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </Row>
      <Logo />
      <Row gap="none" justify="flex-end" style={commonStyles.fill}>
        <NoticesButton />
        <IconButton
          icon={SquarePlus}
          label={t('feed.compose.title')}
          onPress={() => navigation.navigate('ComposeShare')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.canvas,
  },
});
