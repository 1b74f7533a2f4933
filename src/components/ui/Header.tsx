import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {sizes, spacing} from '../../styles/tokens';
import IconButton from './IconButton';
import Row from './Row';
import Typography from './Typography';

interface Props {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  actions?: ReactNode;
  /** Shows a close button instead of the back arrow, for forms. */
  hasCloseButton?: boolean;
  onBack?(): void;
}

/** The header of a detail screen. */
export default function Header({
  title,
  children,
  actions,
  hasCloseButton = false,
  onBack,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.touchTarget);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={hasCloseButton ? X : ChevronLeft}
        label={t(hasCloseButton ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={commonStyles.fill}>
        {children}
        {title !== undefined && (
          <Row gap="none" justify="center">
            <View
              style={[styles.spacer, {width: actionsWidth - sizes.touchTarget}]}
            />
            <Typography
              role="heading"
              variant="heading"
              align="center"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Typography>
          </Row>
        )}
      </View>
      <Row
        gap="none"
        justify="flex-end"
        style={styles.actions}
        onLayout={({nativeEvent}) => setActionsWidth(nativeEvent.layout.width)}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, paddingHorizontal: spacing.xs},
  // Centres the title on the screen, and shrinks before the title wraps.
  spacer: {flexShrink: 1},
  title: {maxWidth: '100%'},
  actions: {minWidth: sizes.touchTarget},
});
