import type {StaticScreenProps} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionExplanation from '../../../components/tabs/moderation/ActionExplanation';
import AppealCard from '../../../components/tabs/moderation/AppealCard';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useOwnModerationAction} from '../../../hooks/moderation/useAuthorView';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function ModerationActionScreen({
  route,
}: StaticScreenProps<{actionId: string}>): ReactElement {
  const {t} = useTranslation();
  const {actionId} = route.params;
  const state = useOwnModerationAction(actionId);
  useMarkNoticesRead('moderationAction', actionId);
  return (
    <Screen header={<Header title={t('moderation.action.title')} />}>
      <ResourceView state={state}>
        {({action, targetType, reason, text, createdAt}) => (
          <ScrollContent>
            <ActionExplanation
              icon={action === 'hide' ? EyeOff : CircleCheck}
              title={
                action === 'reinstate'
                  ? t('moderation.action.reinstatedTitle')
                  : t(
                      `moderation.targets.${targetType}.${action === 'hide' ? 'hidden' : 'restored'}`,
                    )
              }
              message={t(`moderation.action.messages.${action}`)}
              reason={reason}
              contentText={text}
              decidedAt={createdAt}
            />
            {action === 'hide' && <AppealCard />}
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}
