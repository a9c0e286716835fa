import Columns2 from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../components/design-system';
import type { Scheme } from '../../../domain/records';
import { useSharePicture } from './useSharePicture';

export function ShareSchemeButton({
  scheme,
  variant,
}: {
  scheme: Scheme;
  variant?: 'dark';
}): ReactElement {
  const { t } = useTranslation();
  const { sharePicture, isSharing } = useSharePicture(scheme.data);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        testID="scheme-share"
        variant={variant}
        icon={Share}
        label={t('schemes.share.title')}
        isLoading={isSharing}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        testID="scheme-share-sheet"
        title={t('schemes.share.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            testID: 'scheme-share-single',
            icon: ImageIcon,
            label: t('schemes.share.single'),
            onPress: () => sharePicture('single'),
          },
          {
            testID: 'scheme-share-before-after',
            icon: Columns2,
            label: t('schemes.share.beforeAfter'),
            onPress: () => sharePicture('beforeAfter'),
          },
        ]}
      />
    </>
  );
}
