import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/design-system';

/** Replaces a screen whose scheme was deleted, or was saved by a newer version of the app. */
export function MissingSchemeScreen({
  isReadOnly = false,
}: {
  isReadOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      testID="scheme-missing"
      icon={ImageOff}
      title={t(
        isReadOnly ? 'schemes.missing.newerTitle' : 'schemes.missing.title',
      )}
      message={t(isReadOnly ? 'common.readOnly' : 'schemes.missing.message')}
    />
  );
}
