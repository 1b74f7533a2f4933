import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useFeedback} from '../../../hooks/core/useFeedback';
import {useOperator} from '../../../hooks/settings/useOperator';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ResourceView from '../../ui/ResourceView';
import Typography from '../../ui/Typography';

/** Names the operator, who hears appeals against a moderator's decision. */
export default function AppealCard(): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const operatorState = useOperator();
  const composeMail = (address: string): Promise<void> =>
    Linking.openURL(
      `mailto:${address}?subject=${encodeURIComponent(t('moderation.appeal.subject'))}`,
    ).catch(() => showToast(t('moderation.appeal.noMailApp')));
  return (
    <ResourceView state={operatorState}>
      {({name, email}) => (
        <Card isPadded>
          <Column gap="xs">
            <Typography role="heading" variant="bodyStrong">
              {t('moderation.appeal.title')}
            </Typography>
            <Typography variant="meta" color="body">
              {t('moderation.appeal.message')}
            </Typography>
          </Column>
          <Column gap="none">
            <Typography variant="meta" color="muted">
              {name}
            </Typography>
            <Typography selectable>{email}</Typography>
          </Column>
          <Button
            variant="secondary"
            size="small"
            icon={Mail}
            label={t('moderation.appeal.action')}
            onPress={() => composeMail(email)}
          />
        </Card>
      )}
    </ResourceView>
  );
}
