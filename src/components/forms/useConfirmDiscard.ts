import { useTranslation } from 'react-i18next';
import { useDialog } from '../design-system';

/** Returns a function that asks whether to discard a changed form. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDialog();
  return () =>
    confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
