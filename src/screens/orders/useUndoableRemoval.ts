import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/design-system';
import type { OrderEdit } from '../../domain/orders/orderEdits';
import { useOrderEditor } from './OrderEditorContext';

interface Removal {
  /** What the toast calls the removed thing. */
  name: string;
  remove: OrderEdit;
  /** Puts back only what was removed, so that later edits survive an undo. */
  restore: OrderEdit;
}

export function useUndoableRemoval(): (removal: Removal) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { applyEdit } = useOrderEditor();

  return async ({ name, remove, restore }) => {
    if (await applyEdit(remove)) {
      showToast({
        message: t('orders.line.removed', { name }),
        action: { label: t('common.undo'), onPress: () => applyEdit(restore) },
      });
    }
  };
}
