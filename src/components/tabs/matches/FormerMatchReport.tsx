import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isActiveResponse} from '../../../../domain/matches/responses';
import {useAccount} from '../../../hooks/accounts/useAccount';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useLiveResource} from '../../../hooks/core/useLiveResource';
import {getResponseResource} from '../../../services/matches/resources';
import Button from '../../ui/Button';
import ReportSheet from '../moderation/ReportSheet';

/** Lets a removed player report a match, and with it its chat, that they can no longer open. */
export default function FormerMatchReport({
  matchId,
}: {
  matchId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const reportSheet = useDisclosure();
  const response = useLiveResource(
    getResponseResource(matchId, useAccount().id),
  ).data;
  if (!response || isActiveResponse(response)) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Flag}
        label={t('moderation.targets.match.report')}
        onPress={reportSheet.open}
      />
      <ReportSheet
        target={{targetType: 'match', targetId: matchId}}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
      />
    </>
  );
}
