import { useEffect, useState } from 'react';
import type { ImportOptions } from '../../../domain/products/priceList/importOptions';
import type { ImportPlan } from '../../../domain/products/priceList/ImportPlanner';
import type { PriceList } from '../../../domain/products/priceList/parsePriceList';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { planImport } from '../../../services/products/importPriceList';

interface PlanState {
  /** The latest finished plan. */
  plan: ImportPlan | undefined;
  /** `plan` was made with the current options. */
  isCurrent: boolean;
}

/** Plans the import against the stored products whenever `options` is replaced. */
export function useImportPlan(
  priceList: PriceList,
  options: ImportOptions,
): PlanState {
  const { recordStore } = useAccountServices();
  const [result, setResult] = useState<{
    plan: ImportPlan;
    options: ImportOptions;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const products = recordStore.getRecords('product');
    planImport({
      priceList,
      options,
      products,
      signal: controller.signal,
    }).then(plan => plan && setResult({ plan, options }));
    return () => controller.abort();
  }, [options, priceList, recordStore]);

  return { plan: result?.plan, isCurrent: result?.options === options };
}
