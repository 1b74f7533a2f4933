import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSignOut} from '../../hooks/accounts/useSignOut';
import {sizes, spacing} from '../../styles/tokens';
import Button from '../ui/Button';
import Logo from '../ui/Logo';
import Row from '../ui/Row';

/** The header of a screen that stands between a signed-in user and the tabs. */
export default function SignOutHeader(): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <Row justify="space-between" style={styles.header}>
      <Logo />
      <Button
        variant="text"
        size="small"
        label={t('accounts.signOut.action')}
        onPress={signOut}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
