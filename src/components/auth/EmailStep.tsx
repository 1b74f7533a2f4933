import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isTransientRefusal} from '../../../domain/refusal';
import type {SignIn} from '../../hooks/accounts/useSignIn';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/tokens';
import LegalLinks from '../tabs/settings/LegalLinks';
import Button from '../ui/Button';
import Column from '../ui/Column';
import FormError from '../ui/FormError';
import FormTextField, {EMAIL_INPUT_PROPS} from '../ui/FormTextField';
import Hint from '../ui/Hint';
import Logo from '../ui/Logo';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Typography from '../ui/Typography';
import WelcomeIllustration from './WelcomeIllustration';

export default function EmailStep({signIn}: {signIn: SignIn}): ReactElement {
  const {t} = useTranslation();
  const {emailForm, requestCode} = signIn;
  const submitEmail = emailForm.handleSubmit(requestCode.run);
  const canRetry =
    requestCode.refusal && isTransientRefusal(requestCode.refusal);
  return (
    <Screen isEdgeToEdge>
      <ScrollContent bounces={false} contentContainerStyle={styles.content}>
        <WelcomeIllustration />
        <Column align="center" style={commonStyles.gutter}>
          <Logo size="hero" />
          <Typography
            role="heading"
            variant="title"
            align="center"
            style={styles.tagline}>
            {t('accounts.welcome.title')}
          </Typography>
          <Typography color="body" align="center">
            {t('accounts.welcome.message')}
          </Typography>
        </Column>
        <Column gap="md" style={commonStyles.padded}>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={emailForm.control}
            name="email"
            label={t('accounts.welcome.email')}
            placeholder={t('accounts.welcome.emailPlaceholder')}
            icon={Mail}
            autoComplete="email"
            enterKeyHint="go"
            onSubmitEditing={() => submitEmail()}
          />
          <FormError control={emailForm.control} />
          <Button
            label={t(canRetry ? 'common.retry' : 'common.continue')}
            isLoading={requestCode.isPending}
            onPress={submitEmail}
          />
          <Column gap="none">
            <Hint
              icon={Lock}
              text={t('accounts.welcome.emailPrivacy')}
              isCentered
            />
            <LegalLinks />
          </Column>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, padding: 0},
  tagline: {marginTop: spacing.sm},
});
