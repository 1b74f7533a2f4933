import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {
  AccountContext,
  OwnProfileContext,
  useAccountListener,
} from '../../hooks/accounts/useAccount';
import {commonStyles} from '../../styles/commonStyles';
import SignOutHeader from '../auth/SignOutHeader';
import ErrorState from '../ui/ErrorState';
import Logo from '../ui/Logo';
import Screen from '../ui/Screen';

/** Renders `children` once the mirror or the server has said whether the user has an account. */
export default function AccountProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {data, refusal, refetch} = useAccountListener();
  if (data) {
    return (
      <AccountContext value={data.account}>
        <OwnProfileContext value={data.profile}>{children}</OwnProfileContext>
      </AccountContext>
    );
  }
  if (refusal) {
    return (
      <Screen header={<SignOutHeader />}>
        <ErrorState refusal={refusal} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <View style={[commonStyles.fill, commonStyles.center]}>
      <Logo size="hero" />
    </View>
  );
}
