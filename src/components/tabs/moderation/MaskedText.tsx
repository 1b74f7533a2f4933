import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TextSegment} from '../../../../domain/moderation/masking';
import {colors, radii, type ColorName} from '../../../styles/tokens';
import Typography from '../../ui/Typography';

/** Nested text takes no padding on a phone, so no-break spaces pad a label and keep it on one line. */
function padLabel(label: string): string {
  return `  ${label}  `.replace(/ /g, '\u00a0');
}

interface Props {
  segments: TextSegment[];
  color?: ColorName;
}

export default function MaskedText({segments, color}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Typography color={color}>
      {segments.map((segment, index) =>
        typeof segment === 'string' ? (
          segment
        ) : (
          <Typography
            key={index}
            variant="metaStrong"
            color="body"
            style={styles.mask}>
            {padLabel(t(`moderation.masks.${segment.maskedKind}`))}
          </Typography>
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  mask: {borderRadius: radii.tag, backgroundColor: colors.track},
});
