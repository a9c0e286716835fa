import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** Explains a record whose `isReadOnly` is set. */
export function ReadOnlyBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      testID="read-only-banner"
      tone="neutral"
      icon={Lock}
      message={t('common.readOnly')}
    />
  );
}
