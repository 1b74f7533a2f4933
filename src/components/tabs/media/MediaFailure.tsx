import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {colors} from '../../../styles/tokens';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Typography from '../../ui/Typography';

/** Covers a photo or clip that did not load. */
export default function MediaFailure({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column style={[commonStyles.center, styles.overlay]}>
      <Icon glyph={ImageOff} size="bar" color="muted" />
      <Typography variant="meta" color="muted">
        {t('media.loadFailed')}
      </Typography>
      <Button
        variant="secondary"
        size="small"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, backgroundColor: colors.surface},
});
