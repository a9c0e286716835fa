import { selectChangedFields } from '../../domain/changedFields';
import type { ImportOptions } from '../../domain/products/priceList/importOptions';
import {
  ImportPlanner,
  type ImportPlan,
} from '../../domain/products/priceList/ImportPlanner';
import {
  MAX_FILE_SIZE_MB,
  parsePriceList,
  type PriceList,
  type PriceListResult,
} from '../../domain/products/priceList/parsePriceList';
import type { Product } from '../../domain/records';
import type { FileSystem } from '../../platform/PlatformServices';
import { yieldToEventLoop } from '../../rendering/yieldToEventLoop';
import { splitIntoChunks } from '../splitIntoChunks';
import type { RecordInput, RecordStore } from '../storage/RecordStore';
import { decodeUtf8 } from './decodeUtf8';

const BYTES_PER_MB = 1024 * 1024;
const ROWS_PER_YIELD = 250;
const ROWS_PER_SAVE = 400;

/** Reads and removes the picker's temporary file. */
export async function readPriceList(
  files: FileSystem,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): Promise<PriceListResult> {
  try {
    if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      return { status: 'tooLarge' };
    }
    const text = decodeUtf8(await files.readBytes(path));
    return text === null ? { status: 'notUtf8' } : parsePriceList(text);
  } finally {
    await files.remove(path);
  }
}

interface PlanRequest {
  priceList: PriceList;
  options: ImportOptions;
  products: readonly Product[];
  signal?: AbortSignal;
}

/** Checks every row, yielding between chunks. Resolves null once `signal` is aborted. */
export async function planImport({
  priceList,
  options,
  products,
  signal,
}: PlanRequest): Promise<ImportPlan | null> {
  const planner = new ImportPlanner(priceList.headers, options, products);
  for (const rows of splitIntoChunks(priceList.rows, ROWS_PER_YIELD)) {
    rows.forEach(row => planner.addRow(row));
    await yieldToEventLoop();
    if (signal?.aborted) {
      return null;
    }
  }
  return planner.plan;
}

/** Saves the new and changed products. An edit that synced after `plan` was made is kept. */
export async function applyImportPlan(
  recordStore: RecordStore,
  plan: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const changedRows = plan.acceptedRows.filter(row => row.action !== 'keep');
  const chunks = splitIntoChunks(changedRows, ROWS_PER_SAVE);
  for (const [index, rows] of chunks.entries()) {
    const inputs = rows.map(
      ({ product, data }): RecordInput => ({
        type: 'product',
        id: product?.id,
        data: product
          ? {
              ...recordStore.requireRecord('product', product.id).data,
              ...selectChangedFields(product.data, data),
            }
          : data,
      }),
    );
    await recordStore.saveRecords(inputs);
    onProgress?.((index + 1) / chunks.length);
  }
}
