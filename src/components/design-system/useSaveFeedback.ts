import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './ToastProvider';

type RunSave = (
  save: () => Promise<unknown>,
  successMessage?: string,
) => Promise<boolean>;

/**
 * Returns a function that runs a write, shows its failure and resolves whether it succeeded.
 * `save` resolves `false` to report a refusal that it has already shown.
 */
export function useSaveFeedback(): RunSave {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    async (save, successMessage) => {
      try {
        if ((await save()) === false) {
          return false;
        }
      } catch {
        showToast({ message: t('common.saveFailed'), isError: true });
        return false;
      }
      if (successMessage) {
        showToast({ message: successMessage });
      }
      return true;
    },
    [showToast, t],
  );
}
