import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetContainer } from '../../../components/design-system';
import type { Scheme } from '../../../domain/records';
import { MAX_COMPARED_COUNT } from '../../../domain/schemes/compare';
import { sortByLastEdit } from '../../../domain/schemes/options';
import { SchemeChecklist } from './SchemeChecklist';

interface CompareFlow {
  /** Compares all of `schemes`, or asks which when there are too many. */
  compareSchemes: (schemes: readonly Scheme[]) => void;
  /** Asks which of `schemes` to compare. */
  chooseSchemes: (schemes: readonly Scheme[]) => void;
  /** The calling screen renders this. */
  sheet: ReactElement;
}

export function useCompareSchemes({
  arePricesHidden = false,
}: { arePricesHidden?: boolean } = {}): CompareFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [candidates, setCandidates] = useState<readonly Scheme[]>([]);

  function openComparison(schemeIds: string[]): void {
    setCandidates([]);
    navigation.navigate('CompareSchemes', { schemeIds, arePricesHidden });
  }

  function compareSchemes(schemes: readonly Scheme[]): void {
    if (schemes.length > MAX_COMPARED_COUNT) {
      setCandidates(schemes);
    } else {
      openComparison(schemes.map(({ id }) => id));
    }
  }

  const sheet = (
    <SheetContainer
      testID="compare-picker"
      isTall
      title={t('schemes.compare.choose')}
      subtitle={t('schemes.compare.chooseHint')}
      isVisible={candidates.length > 0}
      onClose={() => setCandidates([])}
    >
      <SchemeChecklist schemes={candidates} onSubmit={openComparison} />
    </SheetContainer>
  );
  return {
    compareSchemes,
    chooseSchemes: schemes => setCandidates(sortByLastEdit(schemes)),
    sheet,
  };
}
