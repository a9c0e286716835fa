import { useMemo } from 'react';
import {
  useSchemeEstimator,
  type SchemeEstimate,
} from '../../../components/schemes/useSchemeEstimate';
import type { PricedRow } from '../../../domain/pricing/pricedRow';
import type { Scheme } from '../../../domain/records';
import { selectDifferingRows } from '../../../domain/schemes/compare';
import { useRecords } from '../../../hooks/useRecords';

export interface Comparison {
  scheme: Scheme;
  estimate: SchemeEstimate;
  /** The scheme's products that the other schemes do not all have. */
  differingRows: readonly PricedRow[];
}

/** Leaves out a scheme that was deleted or that this version of the app cannot read. */
export function useComparisons(schemeIds: readonly string[]): Comparison[] {
  const estimateLayers = useSchemeEstimator();
  const storedSchemes = useRecords('scheme');
  return useMemo(() => {
    const schemes = schemeIds.flatMap(
      id =>
        storedSchemes.find(scheme => scheme.id === id && !scheme.isReadOnly) ??
        [],
    );
    const estimates = schemes.map(scheme => estimateLayers(scheme.data.layers));
    const differingRows = selectDifferingRows(
      estimates.map(({ rows }) => rows.filter(row => row.product)),
    );
    return schemes.map((scheme, index) => ({
      scheme,
      estimate: estimates[index],
      differingRows: differingRows[index],
    }));
  }, [estimateLayers, schemeIds, storedSchemes]);
}
