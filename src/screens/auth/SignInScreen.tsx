import type {ReactElement} from 'react';
import CodeStep from '../../components/auth/CodeStep';
import EmailStep from '../../components/auth/EmailStep';
import {useSignIn} from '../../hooks/accounts/useSignIn';

export default function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  return signIn.step === 'email' ? (
    <EmailStep signIn={signIn} />
  ) : (
    <CodeStep signIn={signIn} />
  );
}
