import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStyles} from '../../styles/commonStyles';
import {colors} from '../../styles/tokens';
import ConnectionBanner from './ConnectionBanner';
import Footer from './Footer';

interface Props {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Shows "Reconnecting…" under the header. */
  isReconnecting?: boolean;
  /** Lets the content draw under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export default function Screen({
  header,
  footer,
  isReconnecting = false,
  isEdgeToEdge = false,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = isEdgeToEdge ? 0 : insets.top;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, {paddingTop, paddingBottom}]}>
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad by the overlap. */}
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        {header}
        {!isEdgeToEdge && <ConnectionBanner isReconnecting={isReconnecting} />}
        <View style={commonStyles.fill}>{children}</View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.canvas},
});
