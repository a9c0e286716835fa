import { createSpacer, stackBlocks, type Block } from './blocks';
import { createFooterBlock, createHeaderBlock } from './headerBlocks';
import { paginateBlocks, type FlowBlock } from './paginate';
import { createPictureBlock } from './pictureBlock';
import type { QuoteAssets, QuoteContent } from './quoteContent';
import { PAGE_HEIGHT, PAGE_MARGIN } from './quoteStyle';
import { createTableBlocks, measureColumns } from './tableBlocks';
import { createClosingBlocks } from './totalsBlocks';

/** `height` includes the margins. Elements are positioned from the top left margin. */
export type QuotePage = Block;

const FOOTER_GAP = 6;
const FLOW_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN - FOOTER_GAP;
const SPACE_MARGIN_TOP = 14;
/** Tried from the largest; a smaller picture is used only if it saves a page. */
const PICTURE_HEIGHTS = [260, 220, 190];
/** These crop most of a curtain, so they are used only to fit a quote on one page. */
const SINGLE_PAGE_PICTURE_HEIGHTS = [160, 140, 120];

function addPicture(
  [firstBlock, ...otherBlocks]: FlowBlock[],
  picture: Block,
): FlowBlock[] {
  return [
    { ...stackBlocks([picture, firstBlock]), marginTop: SPACE_MARGIN_TOP },
    ...otherBlocks,
  ];
}

/** A quote of one page is as tall as its content. Longer quotes have numbered A4 pages. */
export function layOutQuote(
  content: QuoteContent,
  assets: QuoteAssets,
): QuotePage[] {
  const { fonts, images } = assets;
  const header = createHeaderBlock(content, assets);
  const columns = measureColumns(content, fonts);
  const tables = content.spaces.map(space => ({
    image: space.imageKey ? images.get(space.imageKey) : undefined,
    cropTop: space.imageCropTop,
    blocks: createTableBlocks({
      space,
      columnLabels: content.columnLabels,
      columns,
      fonts,
    }),
  }));
  const closingBlocks = createClosingBlocks(content, fonts);

  function paginateQuote(pictureHeight: number): Block[] {
    const spaceBlocks = tables.flatMap(({ image, cropTop, blocks }) =>
      addPicture(
        blocks,
        image
          ? createPictureBlock(image, pictureHeight, cropTop)
          : createSpacer(0),
      ),
    );
    return paginateBlocks(
      [header, ...spaceBlocks, ...closingBlocks],
      FLOW_HEIGHT,
    );
  }

  const candidates = [
    ...PICTURE_HEIGHTS.map(paginateQuote),
    ...SINGLE_PAGE_PICTURE_HEIGHTS.map(paginateQuote).filter(
      candidate => candidate.length === 1,
    ),
  ];
  const pages = candidates.reduce((shortest, candidate) =>
    candidate.length < shortest.length ? candidate : shortest,
  );

  if (pages.length === 1) {
    return [
      { ...pages[0], height: Math.ceil(pages[0].height) + 2 * PAGE_MARGIN },
    ];
  }
  return pages.map((page, index) => {
    const footer = createFooterBlock(
      fonts,
      content.title,
      content.formatPageNumber(index + 1, pages.length),
    );
    const gap = createSpacer(FLOW_HEIGHT + FOOTER_GAP - page.height);
    return { ...stackBlocks([page, gap, footer]), height: PAGE_HEIGHT };
  });
}
