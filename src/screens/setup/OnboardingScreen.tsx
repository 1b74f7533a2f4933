import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AgreementStep from '../../components/auth/AgreementStep';
import BirthDateStep from '../../components/auth/BirthDateStep';
import IdentityStep from '../../components/auth/IdentityStep';
import UnderageNotice from '../../components/auth/UnderageNotice';
import Button from '../../components/ui/Button';
import FormError from '../../components/ui/FormError';
import Header from '../../components/ui/Header';
import ProgressBar from '../../components/ui/ProgressBar';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Typography from '../../components/ui/Typography';
import {
  ONBOARDING_STEPS,
  useOnboarding,
} from '../../hooks/accounts/useOnboarding';
import {useHardwareBack} from '../../hooks/core/useHardwareBack';
import {spacing} from '../../styles/tokens';

export default function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const onboarding = useOnboarding();
  useHardwareBack(onboarding.goBack);
  if (onboarding.birthDateRefusal?.code === 'underage') {
    return <UnderageNotice />;
  }
  const step = ONBOARDING_STEPS[onboarding.stepIndex];
  const stepNumber = onboarding.stepIndex + 1;
  return (
    <Screen
      header={
        <Header
          onBack={onboarding.goBack}
          actions={
            <Typography
              variant="metaStrong"
              color="muted"
              style={styles.stepNumber}>
              {stepNumber} / {ONBOARDING_STEPS.length}
            </Typography>
          }>
          <ProgressBar
            label={t('accounts.progress')}
            fraction={stepNumber / ONBOARDING_STEPS.length}
          />
        </Header>
      }
      footer={
        <>
          {step === 'agreement' && (
            <FormError control={onboarding.agreementForm.control} />
          )}
          <Button
            label={t(
              step === 'agreement'
                ? 'accounts.agreement.submit'
                : 'common.continue',
            )}
            isLoading={onboarding.isPending}
            onPress={onboarding.submitStep}
          />
        </>
      }>
      <ScrollContent key={step}>
        {step === 'birthDate' && <BirthDateStep onboarding={onboarding} />}
        {step === 'identity' && <IdentityStep onboarding={onboarding} />}
        {step === 'agreement' && <AgreementStep onboarding={onboarding} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepNumber: {marginLeft: spacing.sm, marginRight: spacing.md},
});
