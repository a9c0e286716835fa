import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ProductSnapshot, Scheme, SchemeData } from '../../domain/records';
import { createSchemeData, reuseSchemeData } from '../../domain/schemes/derive';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useSaveFeedback } from '../design-system';
import type { ImportedRoom } from './useRoomImport';

interface DesignRequest {
  room: ImportedRoom;
  customerId?: string;
  /** The editor starts the matching tool with this product. */
  initialProduct?: ProductSnapshot;
}

interface DesignStarter {
  startDesign: (request: DesignRequest) => Promise<void>;
  /** Starts a design with the styles and products of `scheme`. */
  reuseScheme: (scheme: Scheme, room: ImportedRoom) => Promise<void>;
}

/** Opens the editor on a local draft, which becomes a scheme when it is first saved. */
export function useStartDesign(): DesignStarter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftStore } = useAccountServices();
  const runSave = useSaveFeedback();

  async function openDraft(
    data: SchemeData,
    initialProduct?: ProductSnapshot,
  ): Promise<void> {
    const schemeId = createUuid();
    if (
      await runSave(() =>
        draftStore.saveDraft({ schemeId, data, loadedData: null }),
      )
    ) {
      navigation.navigate('Editor', { schemeId, initialProduct });
    }
  }

  function startDesign({
    room,
    customerId,
    initialProduct,
  }: DesignRequest): Promise<void> {
    const data = createSchemeData({
      name: room.name ?? t('design.defaultName'),
      photo: room.photo,
      customerId,
      createdAt: new Date().toISOString(),
    });
    const layers = room.curtain && !initialProduct ? [room.curtain] : [];
    return openDraft({ ...data, layers }, initialProduct);
  }

  function reuseScheme(
    { id, data }: Scheme,
    room: ImportedRoom,
  ): Promise<void> {
    // The old name can mention another customer, so it is not carried over.
    const name = room.name ?? t('design.defaultName');
    return openDraft(
      reuseSchemeData({
        parentId: id,
        source: data,
        name,
        photo: room.photo,
        createdAt: new Date().toISOString(),
      }),
    );
  }

  return { startDesign, reuseScheme };
}
