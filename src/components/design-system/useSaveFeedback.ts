import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';
import { isPlatformError } from '../../platform/PlatformError';
import { ReadOnlyRecordError } from '../../services/storage/localSave';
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
  const { crashReporter } = usePlatform();
  return useCallback(
    async (save, successMessage) => {
      try {
        if ((await save()) === false) {
          return false;
        }
      } catch (error) {
        const isReadOnly = error instanceof ReadOnlyRecordError;
        if (!isReadOnly && !isPlatformError(error, 'diskFull')) {
          crashReporter.reportError(error);
        }
        showToast({
          message: t(isReadOnly ? 'common.readOnly' : 'common.saveFailed'),
          isError: true,
        });
        return false;
      }
      if (successMessage) {
        showToast({ message: successMessage });
      }
      return true;
    },
    [crashReporter, showToast, t],
  );
}
