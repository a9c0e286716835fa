import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface ZoomButtonProps {
  testID: string;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

export function ZoomButton({
  testID,
  isZoomed,
  onZoomedChange,
}: ZoomButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      testID={testID}
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={t(isZoomed ? 'common.zoomOut' : 'common.zoomIn')}
      onPress={() => onZoomedChange(!isZoomed)}
    />
  );
}
