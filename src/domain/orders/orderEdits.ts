import { v4 as createUuid } from 'uuid';

import { sumDecimals } from '../decimal';
import {
  listLines,
  priceLine,
  type SpaceLines,
  type TaggedLine,
} from '../pricing/priceOrder';
import type { OrderData, Space } from '../records';

/** A pure change to an order. The order editor applies it to the latest stored data. */
export type OrderEdit = (order: OrderData) => OrderData;

function groupLines(lines: readonly TaggedLine[]): SpaceLines {
  return {
    curtainLines: lines.flatMap(({ kind, line }) =>
      kind === 'curtain' ? [line] : [],
    ),
    wallLines: lines.flatMap(({ kind, line }) =>
      kind === 'wall' ? [line] : [],
    ),
    itemLines: lines.flatMap(({ kind, line }) =>
      kind === 'item' ? [line] : [],
    ),
  };
}

/** Replaces the item that has the same id, or appends it. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(other => other.id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

function insertAt<Item>(
  items: readonly Item[],
  item: Item,
  index = items.length,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function editLines(
  order: OrderData,
  edit: (lines: TaggedLine[], space: Space) => TaggedLine[],
): OrderData {
  const spaces = order.spaces.map(space => ({
    ...space,
    ...groupLines(edit(listLines(space), space)),
  }));
  return { ...order, spaces };
}

function mapLines(
  order: OrderData,
  mapLine: (line: TaggedLine) => TaggedLine,
): OrderData {
  return editLines(order, lines => lines.map(mapLine));
}

export function insertSpace(
  order: OrderData,
  space: Space,
  index?: number,
): OrderData {
  return {
    ...order,
    spaces: insertAt(removeById(order.spaces, space.id), space, index),
  };
}

export function renameSpace(
  order: OrderData,
  spaceId: string,
  name: string,
): OrderData {
  const spaces = order.spaces.map(space =>
    space.id === spaceId ? { ...space, name } : space,
  );
  return { ...order, spaces };
}

export function removeSpace(order: OrderData, spaceId: string): OrderData {
  return { ...order, spaces: removeById(order.spaces, spaceId) };
}

/** `index` counts all the lines of the space, in the order of `listLines`. */
export function insertLine(
  order: OrderData,
  {
    spaceId,
    line,
    index,
  }: { spaceId: string; line: TaggedLine; index?: number },
): OrderData {
  return editLines(removeLine(order, line.line.id), (lines, space) =>
    space.id === spaceId ? insertAt(lines, line, index) : lines,
  );
}

export function removeLine(order: OrderData, lineId: string): OrderData {
  return editLines(order, lines =>
    lines.filter(({ line }) => line.id !== lineId),
  );
}

/** Merges `getChanges(current)` into the order's current version of `line`. */
export function updateLine<Line extends TaggedLine['line']>(
  order: OrderData,
  line: Line,
  getChanges: (current: Line) => Partial<Line>,
): OrderData {
  return mapLines(order, tagged =>
    tagged.line.id === line.id
      ? ({
          kind: tagged.kind,
          line: { ...tagged.line, ...getChanges(tagged.line as Line) },
        } as TaggedLine)
      : tagged,
  );
}

export function confirmLineSize(
  order: OrderData,
  line: TaggedLine['line'],
): OrderData {
  return updateLine(order, line, () => ({
    isSizeEstimated: false,
    isSizeEdited: true,
  }));
}

/** The copy belongs to no layer, so replacing the space keeps it. */
export function duplicateLine({ kind, line }: TaggedLine): TaggedLine {
  return {
    kind,
    line: { ...line, id: createUuid(), layerId: null },
  } as TaggedLine;
}

/** Fills the derived fields of each line, which the record carries for other readers of the API. */
export function fillComputedFields(order: OrderData): OrderData {
  return mapLines(order, tagged => {
    const priced = priceLine(tagged, order);
    const amount = priced.isBlocked ? null : priced.amount;
    const { kind, line } = tagged;
    switch (kind) {
      case 'curtain': {
        const fabricRows = priced.rows.filter(row => row.role !== 'charge');
        const computedMetres = sumDecimals(
          fabricRows.map(row => row.quantity ?? 0),
        ).toFixed();
        return { kind, line: { ...line, amount, computedMetres } };
      }
      case 'wall': {
        const [{ quantity }] = priced.rows;
        return {
          kind,
          line: {
            ...line,
            amount,
            computedQty: quantity,
            unit: line.product?.unit ?? null,
          },
        };
      }
      case 'item':
        return { kind, line: { ...line, amount } };
    }
  });
}
