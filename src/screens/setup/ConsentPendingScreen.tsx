import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConsentIllustration from '../../components/auth/ConsentIllustration';
import ConsentTimeline from '../../components/auth/ConsentTimeline';
import GuardianEmailSheet from '../../components/auth/GuardianEmailSheet';
import SignOutHeader from '../../components/auth/SignOutHeader';
import StepHeading from '../../components/auth/StepHeading';
import DataRightsLinks from '../../components/tabs/settings/DataRightsLinks';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import Hint from '../../components/ui/Hint';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import {useAccount, useOwnProfile} from '../../hooks/accounts/useAccount';
import {useResendConsentLink} from '../../hooks/accounts/useConsentLink';
import {useDisclosure} from '../../hooks/core/useDisclosure';

export default function ConsentPendingScreen(): ReactElement {
  const {t} = useTranslation();
  const {consentRequest, consentAt} = useAccount();
  const profile = useOwnProfile();
  const resendLink = useResendConsentLink();
  const guardianSheet = useDisclosure();
  return (
    <Screen
      header={<SignOutHeader />}
      footer={
        <>
          <ErrorText refusal={resendLink.refusal} />
          <Button
            icon={RotateCw}
            label={t('accounts.consent.resend')}
            isLoading={resendLink.isPending}
            onPress={() => resendLink.run({guardianEmail: null})}
          />
          {consentAt === null && (
            <Button
              variant="text"
              size="small"
              label={t('accounts.consent.changeGuardian')}
              onPress={guardianSheet.open}
            />
          )}
        </>
      }>
      <ScrollContent>
        <ConsentIllustration profile={profile} />
        <StepHeading
          align="center"
          title={t('accounts.consent.title')}
          message={t('accounts.consent.message')}
        />
        {consentRequest && <ConsentTimeline request={consentRequest} />}
        <Hint icon={EyeOff} text={t('accounts.consent.privacyHint')} />
        <DataRightsLinks />
      </ScrollContent>
      <GuardianEmailSheet
        title={t('accounts.consent.changeGuardian')}
        isOpen={guardianSheet.isOpen}
        onClose={guardianSheet.close}
      />
    </Screen>
  );
}
