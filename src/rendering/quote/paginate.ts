import { createSpacer, stackBlocks, type Block } from './blocks';

/** A block in the sequence that flows across pages. */
export interface FlowBlock extends Block {
  /** The gap above the block, which is dropped at the top of a page. */
  marginTop?: number;
  /** Drawn above the block when it starts a page, such as the column labels. */
  continuationHeader?: Block;
}

/** Fills pages of `availableHeight` in order. Returns one block per page. */
export function paginateBlocks(
  blocks: readonly FlowBlock[],
  availableHeight: number,
): Block[] {
  const pages: Block[][] = [];
  let usedHeight = Infinity;
  for (const block of blocks) {
    let leadingBlock = createSpacer(block.marginTop ?? 0);
    if (usedHeight + leadingBlock.height + block.height > availableHeight) {
      pages.push([]);
      usedHeight = 0;
      leadingBlock = block.continuationHeader ?? createSpacer(0);
    }
    pages[pages.length - 1].push(leadingBlock, block);
    usedHeight += leadingBlock.height + block.height;
  }
  return pages.map(stackBlocks);
}
