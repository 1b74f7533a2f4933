import Inbox from 'lucide-react-native/icons/inbox';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CODE_LENGTH} from '../../../domain/accounts/signIn';
import {isTransientRefusal} from '../../../domain/refusal';
import type {SignIn} from '../../hooks/accounts/useSignIn';
import {useHardwareBack} from '../../hooks/core/useHardwareBack';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Header from '../ui/Header';
import Hint from '../ui/Hint';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import CodeInput from './CodeInput';
import StepHeading from './StepHeading';

export default function CodeStep({signIn}: {signIn: SignIn}): ReactElement {
  const {t} = useTranslation();
  const {submitCode, resendCode, returnToEmail} = signIn;
  const [code, setCode] = useState('');
  useHardwareBack(returnToEmail);
  const {refusal} = submitCode;
  const canRetry = refusal !== null && isTransientRefusal(refusal);

  const changeCode = (newCode: string): void => {
    if (newCode === code || submitCode.isPending) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode.run(newCode);
    } else {
      submitCode.reset();
    }
  };

  return (
    <Screen
      header={<Header onBack={returnToEmail} />}
      footer={
        <>
          <Button
            label={t(canRetry ? 'common.retry' : 'accounts.code.submit')}
            isLoading={submitCode.isPending}
            onPress={() => submitCode.run(code)}
          />
          <Button
            variant="text"
            size="small"
            label={t('accounts.code.resend')}
            isLoading={resendCode.isPending}
            onPress={() => {
              setCode('');
              resendCode.run();
            }}
          />
        </>
      }>
      <ScrollContent>
        <StepHeading
          title={t('accounts.code.title')}
          message={t('accounts.code.message')}
        />
        <CodeInput
          label={t('accounts.code.label')}
          value={code}
          isInvalid={refusal !== null && !canRetry}
          onChange={changeCode}
        />
        <ErrorText refusal={refusal} />
        <Hint icon={Inbox} text={t('accounts.code.spamHint')} />
      </ScrollContent>
    </Screen>
  );
}
