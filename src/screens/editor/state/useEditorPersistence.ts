import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDialog, useSaveFeedback } from '../../../components/design-system';
import type { EditorSession } from './EditorSession';

const AUTOSAVE_INTERVAL_MS = 30_000;

/** Writes the draft on a timer and whenever the editor is hidden, and saves the scheme on leaving. */
export function useEditorPersistence(
  session: EditorSession,
  hasChanges: boolean,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveFeedback();
  const { confirmAction, showDialog } = useDialog();
  const isLeavingRef = useRef(false);

  useEffect(() => session.followStoredScheme(), [session]);

  useEffect(() => {
    const writeDraft = (): Promise<boolean> =>
      runSave(() => session.writeDraft());
    const timer = setInterval(writeDraft, AUTOSAVE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener(
      'change',
      writeDraft,
    );
    const removeBlurListener = navigation.addListener('blur', writeDraft);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      removeBlurListener();
      runSave(() => session.close());
    };
  }, [session, navigation, runSave]);

  useEffect(
    () =>
      session.subscribeToConflicts(async ({ fromId, toId }) => {
        const { name } = session.getState().editor.scheme;
        const actionId = await showDialog({
          title: t('editor.conflict.title'),
          message: t('editor.conflict.message', { name }),
          actions: [
            {
              id: 'compare',
              label: t('schemes.compare.action'),
              variant: 'primary',
            },
            { id: 'close', label: t('common.close') },
          ],
        });
        if (actionId === 'compare') {
          navigation.navigate('CompareSchemes', { schemeIds: [fromId, toId] });
        }
      }),
    [session, navigation, showDialog, t],
  );

  async function saveBeforeLeaving(): Promise<boolean> {
    try {
      await session.save();
      return true;
    } catch {
      return confirmAction({
        title: t('editor.leave.title'),
        message: t('common.saveFailed'),
        confirmLabel: t('editor.leave.confirm'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
    }
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    // A second tap on "Back" during the save would otherwise close the screen beneath too.
    if (isLeavingRef.current) {
      return;
    }
    isLeavingRef.current = true;
    if (await saveBeforeLeaving()) {
      navigation.dispatch(data.action);
    }
    isLeavingRef.current = false;
  });
}
