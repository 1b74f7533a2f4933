import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ImageIcon from 'lucide-react-native/icons/image';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getMainReason} from '../../../../domain/moderation/reports';
import type {
  Report,
  ReportCase,
  ReportTargetType,
} from '../../../../domain/moderation/types';
import {commonStyles} from '../../../styles/commonStyles';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import Column from '../../ui/Column';
import Icon, {type IconGlyph} from '../../ui/Icon';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Typography from '../../ui/Typography';
import DeadlineTag from './DeadlineTag';

const TARGET_ICONS: Record<ReportTargetType, IconGlyph> = {
  profile: User,
  share: ImageIcon,
  comment: MessageSquare,
  message: MessageCircle,
  match: CalendarDays,
  club: Shield,
  announcement: Megaphone,
};

interface Props {
  reportCase: ReportCase;
  /** The source of the first report. */
  source: Report['source'];
  authorName?: string;
  now: number;
  trailing?: ReactNode;
}

export default function CaseSummary({
  reportCase,
  source,
  authorName,
  now,
  trailing,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {targetType, state, reportCount, createdAt, dueAt} = reportCase;
  return (
    <Column gap="xs">
      <Row>
        <Icon glyph={TARGET_ICONS[targetType]} size="inline" color="body" />
        <Typography
          variant="meta"
          color="body"
          numberOfLines={2}
          style={commonStyles.fill}>
          {joinDetails(t(`moderation.targets.${targetType}.name`), authorName)}
        </Typography>
        {state === 'open' ? (
          <DeadlineTag dueAt={dueAt} now={now} />
        ) : (
          <Tag label={t(`moderation.case.states.${state}`)} />
        )}
      </Row>
      <Row>
        <View style={commonStyles.fill}>
          <Typography variant="bodyStrong">
            {t(`moderation.reasons.${getMainReason(reportCase)}`)}
          </Typography>
          <Typography variant="meta" color="muted">
            {joinDetails(
              reportCount > 1
                ? t('moderation.queue.reportCount', {count: reportCount})
                : t(`moderation.sources.${source}`),
              source === 'automatic' && t('moderation.queue.mixedAge'),
              formatElapsedTime(createdAt, now),
            )}
          </Typography>
        </View>
        {trailing}
      </Row>
    </Column>
  );
}
