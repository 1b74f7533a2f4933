import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MaskedContent} from '../../../../domain/moderation/masking';
import type {ColorName} from '../../../styles/tokens';
import Column from '../../ui/Column';
import Typography from '../../ui/Typography';
import ShareMedia from '../media/ShareMedia';
import MaskedText from './MaskedText';

interface Props {
  content: MaskedContent | null;
  color?: ColorName;
}

/** The text and the media of reported content. */
export default function ContentBody({content, color}: Props): ReactElement {
  const {t} = useTranslation();
  if (!content || (content.segments.length === 0 && !content.media)) {
    return (
      <Typography color="muted">
        {t(content ? 'moderation.case.noText' : 'moderation.case.copyErased')}
      </Typography>
    );
  }
  const {segments, media} = content;
  return (
    <Column>
      {segments.length > 0 && <MaskedText segments={segments} color={color} />}
      {media && <ShareMedia share={{kind: media.kind, mediaUrl: media.url}} />}
    </Column>
  );
}
