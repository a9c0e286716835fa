import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet } from '../design-system';
import { SampleRoomRow } from './SampleRoomRow';
import { useRoomImport, type ImportedRoom } from './useRoomImport';

interface RoomSourceSheetProps {
  title: string;
  subtitle?: string;
  isVisible: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  onSelect: (room: ImportedRoom) => void;
}

/** Asks for a room: a new photo, one from the photo library, or a sample. */
export function RoomSourceSheet({
  onSelect,
  ...sheetProps
}: RoomSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { takePhoto, choosePhoto, chooseSampleRoom, isImporting } =
    useRoomImport(room => {
      sheetProps.onClose();
      onSelect(room);
    });
  return (
    <Sheet {...sheetProps} testID="room-source">
      <ButtonRow>
        <Button
          testID="room-source-take-photo"
          icon={Camera}
          label={t('design.takePhoto')}
          isDisabled={isImporting}
          onPress={takePhoto}
        />
        <Button
          testID="room-source-choose-photo"
          variant="secondary"
          icon={ImageIcon}
          label={t('design.choosePhoto')}
          isLoading={isImporting}
          onPress={choosePhoto}
        />
      </ButtonRow>
      <SampleRoomRow testID="room-source-sample" onSelect={chooseSampleRoom} />
    </Sheet>
  );
}
