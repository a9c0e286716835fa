import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/design-system';
import { SchemeStrip } from '../../components/schemes/SchemeStrip';
import type { Scheme } from '../../domain/records';
import { sortByLastEdit } from '../../domain/schemes/options';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useRecords } from '../../hooks/useRecords';
import { useSchemeDrafts } from '../../hooks/useSchemeDrafts';
import type { SchemeDraft } from '../../services/storage/DraftStore';

const RECENT_SCHEME_COUNT = 8;

/** The stored thumbnail is older than the draft, so it is left out and the draft is drawn. */
function convertDraftToScheme({
  schemeId,
  savedAt,
  data,
}: SchemeDraft): Scheme {
  return {
    type: 'scheme',
    id: schemeId,
    updatedAt: savedAt,
    deleted: false,
    isPending: false,
    isReadOnly: false,
    data: { ...data, thumbKey: null },
  };
}

/** Autosaved designs that were never closed, then the most recent schemes. */
export function ContinueSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useFocusedValue(useSchemeDrafts());
  const storedSchemes = useRecords('scheme');
  const draftIds = useMemo(
    () => new Set(drafts.map(draft => draft.schemeId)),
    [drafts],
  );
  const schemes = useMemo(
    () => [
      ...drafts.map(convertDraftToScheme),
      ...sortByLastEdit(
        storedSchemes.filter(({ id }) => !draftIds.has(id)),
      ).slice(0, RECENT_SCHEME_COUNT),
    ],
    [draftIds, drafts, storedSchemes],
  );

  if (schemes.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('design.continue')}
      action={{
        testID: 'design-see-all',
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Home', { screen: 'Schemes' }),
      }}
    >
      <SchemeStrip
        testID="continue-scheme"
        schemes={schemes}
        getNotice={({ id }) =>
          draftIds.has(id) ? t('design.autosaved') : undefined
        }
        onOpen={schemeId => navigation.navigate('Editor', { schemeId })}
      />
    </Section>
  );
}
