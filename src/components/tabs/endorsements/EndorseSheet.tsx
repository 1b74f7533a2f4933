import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ATTRIBUTES,
  MAX_ENDORSED_ATTRIBUTES,
  type GivenEndorsement,
} from '../../../../domain/endorsements/types';
import {ENDORSEMENT_WEIGHTS} from '../../../../domain/endorsements/weights';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {getFirstName} from '../../../../domain/text';
import type {ResourceState} from '../../../hooks/core/useResource';
import {useEndorseForm} from '../../../hooks/endorsements/useEndorseForm';
import {commonStyles} from '../../../styles/commonStyles';
import {formatPoints, formatWeight} from '../../../utils/formatPoints';
import Button from '../../ui/Button';
import ErrorText from '../../ui/ErrorText';
import ResourceView from '../../ui/ResourceView';
import Row from '../../ui/Row';
import Sheet from '../../ui/Sheet';
import Typography from '../../ui/Typography';
import AttributeTile from './AttributeTile';
import SheetNote from './SheetNote';
import TileGrid from './TileGrid';

interface Props {
  profile: ProfileSummary;
  given: ResourceState<GivenEndorsement>;
  isOpen: boolean;
  onClose(): void;
}

export default function EndorseSheet({
  profile,
  given,
  isOpen,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const savedAttributes = given.data?.attributes ?? [];
  const hasEndorsed = savedAttributes.length > 0;
  const form = useEndorseForm(profile.userId, savedAttributes, onClose);
  const name = getFirstName(profile.displayName);
  const limitText = t('refusals.tooManyAttributes', {
    maxCount: MAX_ENDORSED_ATTRIBUTES,
  });

  const footer = (
    <>
      <ErrorText refusal={form.refusal} />
      <Button
        label={t(
          hasEndorsed ? 'endorsements.sheet.update' : 'endorsements.endorse',
        )}
        isDisabled={form.attributes.length === 0}
        isLoading={form.isSaving}
        onPress={form.saveEndorsement}
      />
      {hasEndorsed && (
        <Button
          variant="text"
          size="small"
          label={t('endorsements.sheet.withdraw')}
          isLoading={form.isWithdrawing}
          onPress={form.withdrawEndorsement}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t('endorsements.sheet.title', {name})}
      isOpen={isOpen}
      onClose={onClose}
      footer={given.data && footer}>
      <ResourceView state={given}>
        {({relation, voided}) => (
          <>
            {voided && (
              <SheetNote
                symbol={Hourglass}
                title={t('endorsements.inReview')}
                message={t('endorsements.sheet.pendingReview')}
              />
            )}
            <Row>
              <View style={commonStyles.fill}>
                {form.isOverLimit ? (
                  <ErrorText message={limitText} />
                ) : (
                  <Typography variant="meta" color="body">
                    {limitText}
                  </Typography>
                )}
              </View>
              <Typography variant="metaStrong" color="accent">
                {t('endorsements.sheet.selectedCount', {
                  selectedCount: form.attributes.length,
                  maxCount: MAX_ENDORSED_ATTRIBUTES,
                })}
              </Typography>
            </Row>
            <TileGrid>
              {ATTRIBUTES.map(attribute => (
                <AttributeTile
                  key={attribute}
                  attribute={attribute}
                  isSelected={form.attributes.includes(attribute)}
                  onPress={() => form.toggleAttribute(attribute)}
                />
              ))}
            </TileGrid>
            <SheetNote
              symbol={formatWeight(ENDORSEMENT_WEIGHTS[relation])}
              title={t(`endorsements.sheet.relations.${relation}`)}
              message={t('endorsements.sheet.weight', {
                points: formatPoints(ENDORSEMENT_WEIGHTS[relation]),
              })}
            />
            <SheetNote
              symbol={Lock}
              title={t('endorsements.sheet.privacy', {name})}
              message={t('endorsements.sheet.replacement')}
            />
          </>
        )}
      </ResourceView>
    </Sheet>
  );
}
