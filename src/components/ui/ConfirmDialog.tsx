import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import type {Confirmation} from '../../hooks/core/useFeedback';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import ScrollContent from './ScrollContent';
import Typography from './Typography';

interface Props extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation();
  // The keyboard would cover the buttons on a small phone.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollContent contentContainerStyle={styles.content}>
            <Column>
              <Typography role="heading" variant="title">
                {title}
              </Typography>
              <Typography color="body">{message}</Typography>
            </Column>
            <Column>
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
              />
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
            </Column>
          </ScrollContent>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxHeight: '85%',
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.xl, padding: spacing.xl},
});
