import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RefusalData} from '../../../../domain/refusal';
import {usePlatform} from '../../../hooks/core/usePlatform';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';

/** Explains a refused file or permission. A denied permission links to the phone's settings. */
export default function MediaError({
  refusal,
}: {
  refusal: RefusalData | null;
}): ReactElement | null {
  const {t} = useTranslation();
  const {media, crashReporter} = usePlatform();
  if (!refusal) {
    return null;
  }
  const isPermissionDenied =
    refusal.code === 'cameraPermissionDenied' ||
    refusal.code === 'libraryPermissionDenied';
  return (
    <Column>
      <ErrorText refusal={refusal} />
      {isPermissionDenied && (
        <Button
          variant="outline"
          size="small"
          label={t('media.openSettings')}
          onPress={() =>
            media.openPermissionSettings().catch(crashReporter.reportError)
          }
        />
      )}
    </Column>
  );
}
