import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_ENDORSED_ATTRIBUTES,
  type Attribute,
} from '../../../domain/endorsements/types';
import type {Refusal} from '../../../domain/refusal';
import {getGivenEndorsementResource} from '../../services/endorsements/resources';
import {toggleItem} from '../../utils/toggleItem';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

interface EndorseForm {
  attributes: Attribute[];
  /** The last tap asked for more than the maximum number of attributes. */
  isOverLimit: boolean;
  refusal: Refusal | null;
  isSaving: boolean;
  isWithdrawing: boolean;
  toggleAttribute(attribute: Attribute): void;
  saveEndorsement(): void;
  withdrawEndorsement(): void;
}

export function useEndorseForm(
  playerId: string,
  savedAttributes: Attribute[],
  onDone: () => void,
): EndorseForm {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const [editedAttributes, setEditedAttributes] = useState<Attribute[] | null>(
    null,
  );
  const [isOverLimit, setIsOverLimit] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const attributes = editedAttributes ?? savedAttributes;

  const finishWithToast = (message: string): void => {
    setIsOverLimit(false);
    setRefusal(null);
    onDone();
    showToast(message);
  };
  const options = {
    invalidates: [getGivenEndorsementResource(playerId).key],
    onRefusal: setRefusal,
  };
  const endorse = useCommand('endorsePlayer', {
    ...options,
    onSuccess: ({voided}) =>
      finishWithToast(
        t(
          voided
            ? 'endorsements.sheet.pendingReview'
            : 'endorsements.sheet.saved',
        ),
      ),
  });
  const withdraw = useCommand('withdrawEndorsement', {
    ...options,
    onSuccess() {
      setEditedAttributes([]);
      finishWithToast(t('endorsements.sheet.withdrawn'));
    },
  });

  return {
    attributes,
    isOverLimit,
    refusal,
    isSaving: endorse.isPending,
    isWithdrawing: withdraw.isPending,
    toggleAttribute(attribute) {
      const toggled = toggleItem(attributes, attribute);
      setIsOverLimit(toggled.length > MAX_ENDORSED_ATTRIBUTES);
      setEditedAttributes(toggled.slice(0, MAX_ENDORSED_ATTRIBUTES));
    },
    saveEndorsement: () => endorse.run({playerId, attributes}),
    withdrawEndorsement: () => withdraw.run({playerId}),
  };
}
