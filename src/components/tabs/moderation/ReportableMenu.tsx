import Flag from 'lucide-react-native/icons/flag';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportTarget} from '../../../../domain/moderation/types';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import MenuSheet from '../../ui/MenuSheet';
import ReportSheet from './ReportSheet';

interface Props extends ComponentProps<typeof MenuSheet> {
  target: ReportTarget;
  /** The user's own content cannot be reported. */
  isOwn?: boolean;
}

/** A menu that also offers to report `target`, above its destructive items. */
export default function ReportableMenu({
  target,
  isOwn = false,
  items,
  ...menuProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const reportSheet = useDisclosure();
  const reportItem = !isOwn && {
    icon: Flag,
    label: t(
      target.targetType === 'message'
        ? 'moderation.targets.message.report'
        : 'common.report',
    ),
    onPress: reportSheet.open,
  };
  return (
    <>
      <MenuSheet
        {...menuProps}
        items={[
          ...items.filter(item => item && !item.isDestructive),
          reportItem,
          ...items.filter(item => item && item.isDestructive),
        ]}
      />
      <ReportSheet
        key={target.targetId}
        target={target}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
      />
    </>
  );
}
