import Columns2 from 'lucide-react-native/icons/columns-2';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { MAX_COMPARED_COUNT } from '../../domain/schemes/compare';
import { findConflicts } from '../../domain/schemes/conflicts';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRecords } from '../../hooks/useRecords';
import { Banner, useSaveFeedback } from '../design-system';

/** Announces the first conflict that the user has not dismissed; with `schemeId`, only that scheme's. */
export function ConflictNotice({
  schemeId,
  style,
}: {
  schemeId?: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveFeedback();
  const schemes = useRecords('scheme');
  const [dismissedKeys = [], setDismissedKeys] =
    useLocalValue<string[]>('dismissedConflicts');
  const conflicts = useMemo(() => findConflicts(schemes), [schemes]);
  const conflict = conflicts.find(
    ({ key, versions }) =>
      !dismissedKeys.includes(key) &&
      (!schemeId || versions.some(({ id }) => id === schemeId)),
  );

  if (!conflict) {
    return null;
  }
  const schemeIds = conflict.versions
    .slice(0, MAX_COMPARED_COUNT)
    .map(({ id }) => id);
  return (
    <Banner
      testID="conflict-notice"
      icon={Columns2}
      style={style}
      title={t('schemes.conflict.title', {
        name: conflict.versions[0].data.name,
      })}
      message={t('schemes.conflict.message')}
      actions={[
        {
          testID: 'conflict-compare',
          label: t('schemes.compare.action'),
          onPress: () => navigation.navigate('CompareSchemes', { schemeIds }),
        },
        {
          testID: 'conflict-dismiss',
          label: t('schemes.conflict.keepBoth'),
          onPress: () =>
            runSave(() => setDismissedKeys([...dismissedKeys, conflict.key])),
        },
      ]}
    />
  );
}
