import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MaskedContent} from '../../../../domain/moderation/masking';
import type {CaseView} from '../../../../domain/moderation/views';
import {colors, sizes, spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import {formatDayAndTime} from '../../../utils/formatTime';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Typography from '../../ui/Typography';
import ContentBody from './ContentBody';

interface Props {
  content: MaskedContent | null;
  precedingContent?: MaskedContent[];
  authors: CaseView['authors'];
  now: number;
}

/** Reported content under the messages or the share that it follows. */
export default function CopyCard({
  content,
  precedingContent = [],
  authors,
  now,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hasContext = precedingContent.length > 0;
  const renderByline = ({authorId, createdAt}: MaskedContent): ReactElement => (
    <Typography variant="meta" color="muted">
      {joinDetails(
        authors[authorId]?.displayName ?? t('moderation.deletedAccount'),
        authors[authorId]?.isMinor && t('common.minor'),
        createdAt !== null && formatDayAndTime(createdAt, now),
      )}
    </Typography>
  );
  return (
    <Card isPadded>
      {precedingContent.map((item, index) => (
        <View key={index}>
          {renderByline(item)}
          <ContentBody content={item} color="body" />
        </View>
      ))}
      <Column gap="xs" style={hasContext && styles.reported}>
        {hasContext && (
          <Typography variant="metaStrong" color="danger">
            {t('moderation.case.reportedContent')}
          </Typography>
        )}
        {content !== null &&
          content.createdAt !== null &&
          renderByline(content)}
        <ContentBody content={content} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  reported: {
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.underline,
    borderLeftColor: colors.danger,
  },
});
