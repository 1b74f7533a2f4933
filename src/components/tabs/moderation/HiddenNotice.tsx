import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportTarget} from '../../../../domain/moderation/types';
import {useHiddenReason} from '../../../hooks/moderation/useAuthorView';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

/** Render it beside hidden content, for its author. */
export default function HiddenNotice({
  target,
}: {
  target: ReportTarget;
}): ReactElement {
  const {t} = useTranslation();
  const reason = useHiddenReason(target);
  return (
    <Row align="flex-start" style={styles.notice}>
      <Icon glyph={EyeOff} size="inline" color="danger" />
      <View style={commonStyles.shrink}>
        <Typography variant="metaStrong" color="danger">
          {t('moderation.hidden.title')}
        </Typography>
        {reason !== undefined && (
          <Typography variant="meta" color="body">
            {t('moderation.hidden.reason', {reason})}
          </Typography>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.dangerWash,
  },
});
