import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogOptions } from './Dialog';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogApi {
  /** Resolves the chosen action's id, or null when dismissed. Test ids are `dialog-<id>`. */
  showDialog: <ActionId extends string>(
    options: DialogOptions<ActionId>,
  ) => Promise<ActionId | null>;
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
}

const DialogContext = createContext<DialogApi | null>(null);

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<DialogOptions<string> | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<((actionId: string | null) => void) | null>(null);

  const api = useMemo((): DialogApi => {
    const showDialog: DialogApi['showDialog'] = nextOptions =>
      new Promise(resolve => {
        resolveRef.current?.(null);
        resolveRef.current = actionId =>
          resolve(
            nextOptions.actions.find(action => action.id === actionId)?.id ??
              null,
          );
        setOptions(nextOptions);
        setIsVisible(true);
      });

    async function confirmAction({
      title,
      message,
      confirmLabel,
      cancelLabel,
      isDestructive,
    }: ConfirmOptions): Promise<boolean> {
      const actionId = await showDialog({
        title,
        message,
        actions: [
          {
            id: 'confirm',
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
          },
          { id: 'cancel', label: cancelLabel ?? t('common.cancel') },
        ],
      });
      return actionId === 'confirm';
    }

    return { showDialog, confirmAction };
  }, [t]);

  function closeDialog(actionId: string | null): void {
    setIsVisible(false);
    resolveRef.current?.(actionId);
  }

  return (
    <DialogContext value={api}>
      {children}
      {options && (
        <Dialog {...options} isVisible={isVisible} onClose={closeDialog} />
      )}
    </DialogContext>
  );
}

export function useDialog(): DialogApi {
  const api = useContext(DialogContext);
  if (!api) {
    throw new Error('useDialog requires a DialogProvider ancestor');
  }
  return api;
}
