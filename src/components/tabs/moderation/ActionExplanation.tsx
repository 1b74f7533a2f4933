import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../../hooks/core/useNow';
import {formatDayAndTime} from '../../../utils/formatTime';
import StepHeading from '../../auth/StepHeading';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Field from '../../ui/Field';
import type {IconGlyph} from '../../ui/Icon';
import IconCircle from '../../ui/IconCircle';
import Typography from '../../ui/Typography';

interface Props {
  icon: IconGlyph;
  title: string;
  message: string;
  reason: string;
  contentText?: string;
  decidedAt: number;
}

/** Tells a user what a moderator did to their content or account, and why. */
export default function ActionExplanation({
  icon,
  title,
  message,
  reason,
  contentText = '',
  decidedAt,
}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  return (
    <>
      <Column gap="lg" align="center">
        <IconCircle icon={icon} size="profile" />
        <StepHeading align="center" title={title} message={message} />
      </Column>
      <Card isPadded>
        {contentText !== '' && (
          <Field label={t('moderation.action.content')}>
            <Typography color="body">{contentText}</Typography>
          </Field>
        )}
        <Field
          label={t('moderation.reason')}
          hint={formatDayAndTime(decidedAt, now)}>
          <Typography>{reason}</Typography>
        </Field>
      </Card>
    </>
  );
}
