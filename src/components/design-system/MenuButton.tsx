import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { ButtonVariant } from './buttonVariants';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: readonly SheetAction[];
  variant?: ButtonVariant;
  testID: string;
}

/** The "More" button and its menu. */
export function MenuButton({
  title,
  actions,
  variant,
  testID,
}: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        testID={testID}
        variant={variant}
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        testID={`${testID}-sheet`}
        title={title}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
