import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  useDialog,
  useSaveFeedback,
  type SheetAction,
} from '../../../components/design-system';
import { useSchemeToOrder } from '../../../components/orders/useSchemeToOrder';
import { createOptionName } from '../../../domain/schemes/derive';
import { useRoomOptions } from '../../../hooks/useRoomOptions';
import type { EditorSession, SessionState } from '../state/EditorSession';
import { SaveSchemeSheet } from './SaveSchemeSheet';

export interface EditorActions {
  isSaved: boolean;
  isOrdering: boolean;
  /** The first save asks for a name and a customer. */
  saveScheme: () => void;
  openPresentation: () => void;
  saveAndOrder: () => void;
  openMenu: () => void;
  /** The modal sheets of these actions, for the screen to render. */
  sheets: ReactElement;
}

/** The actions on the scheme as a whole. Each one that opens another screen saves first. */
export function useEditorActions(
  session: EditorSession,
  state: SessionState,
  hasChanges: boolean,
): EditorActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveFeedback();
  const { confirmAction } = useDialog();

  const {
    orderScheme,
    isOrdering,
    sheets: orderSheets,
  } = useSchemeToOrder({
    assignCustomer: async customerId => {
      await session.save({ customerId });
    },
  });
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'details' | 'newOption' | null
  >(null);
  const [isSavingForOrder, setIsSavingForOrder] = useState(false);
  const { scheme } = state.editor;
  const optionNames = useRoomOptions(scheme).map(({ data }) => data.name);
  const isStored = state.loadedData !== null;
  const closeSheet = (): void => setOpenSheet(null);

  function saveScheme(): void {
    if (isStored) {
      runSave(() => session.save(), t('editor.save.success'));
    } else {
      setOpenSheet('details');
    }
  }

  function openPresentation(): void {
    runSave(async () =>
      navigation.navigate('Presentation', {
        schemeId: (await session.save()).id,
      }),
    );
  }

  async function saveAndOrder(): Promise<void> {
    setIsSavingForOrder(true);
    await runSave(async () => {
      orderScheme(await session.save());
    });
    setIsSavingForOrder(false);
  }

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('common.discardTitle'),
      message: t(
        isStored ? 'editor.discard.message' : 'editor.discard.newDesignMessage',
      ),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(() => session.discardChanges());
    }
  }

  const menuActions: SheetAction[] = [
    {
      testID: 'editor-menu-present',
      icon: Presentation,
      label: t('editor.present'),
      isHidden: scheme.layers.length === 0,
      onPress: openPresentation,
    },
    {
      testID: 'editor-menu-details',
      icon: Pencil,
      label: t('editor.save.details'),
      onPress: () => setOpenSheet('details'),
    },
    {
      testID: 'editor-menu-new-option',
      icon: CopyPlus,
      label: t('editor.save.newOption'),
      description: isStored ? undefined : t('editor.save.saveFirst'),
      isDisabled: !isStored,
      onPress: () => setOpenSheet('newOption'),
    },
    {
      testID: 'editor-menu-discard',
      icon: RotateCcw,
      label: t('editor.discard.action'),
      isDestructive: true,
      isDisabled: isDeepEqual(scheme.layers, state.openedLayers ?? []),
      onPress: discardChanges,
    },
  ];

  const sheets = (
    <>
      <ActionSheet
        testID="editor-menu-sheet"
        isVisible={openSheet === 'menu'}
        title={scheme.name}
        actions={menuActions}
        onClose={closeSheet}
      />
      <SaveSchemeSheet
        isVisible={openSheet === 'details'}
        title={t('editor.save.title')}
        initialDetails={scheme}
        onSave={details => session.save(details)}
        onClose={closeSheet}
      />
      <SaveSchemeSheet
        isVisible={openSheet === 'newOption'}
        title={t('editor.save.newOption')}
        subtitle={t('editor.save.newOptionHint', { name: scheme.name })}
        initialDetails={{
          ...scheme,
          name: createOptionName(scheme.name, optionNames),
        }}
        onSave={details => session.saveAsNewOption(details)}
        onClose={closeSheet}
      />
      {orderSheets}
    </>
  );

  return {
    isSaved: isStored && !hasChanges,
    isOrdering: isSavingForOrder || isOrdering,
    saveScheme,
    openPresentation,
    saveAndOrder,
    openMenu: () => setOpenSheet('menu'),
    sheets,
  };
}
