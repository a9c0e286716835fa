/** Every shipped template, with its name and seed. */
import type {
  CurtainTemplate,
  CurtainTemplates,
  StripHeading,
  StripTemplate,
  TieBackHeading,
  TieBackTemplate,
} from '../../src/assets/curtain-templates/types';
import { createRomanBlindRecipe } from './pieces/romanBlind';
import { createStripRecipe } from './pieces/strip';
import { createSwagRecipe } from './pieces/swag';
import { createSwagTailRecipe } from './pieces/swagTail';
import { createTieBackRecipe } from './pieces/tieBack';
import type { Recipe } from './recipe';

const GATHER_RATIOS = [1.5, 2.3, 3.7, 6.2];
const TIE_BACK_FOLD_COUNTS = [4, 7, 11, 16, 24];

/** Strips share a seed, so that a fold keeps its character as the curtain opens. */
const STRIP_SEED = 1;
/** The panels of a pair differ, so that they are not mirror images. */
const TIE_BACK_SEEDS = { left: 1, right: 5 };
const ROMAN_BLIND_SEED = 1;
const SWAG_SEED = 1;
const SWAG_TAIL_SEED = 1;

/** Android resource names allow only lower-case letters, digits and underscores. */
const NAME_PREFIXES: Record<StripHeading, string> = {
  pinchPleat: 'pinch_pleat',
  pencilPleat: 'pencil_pleat',
  eyelet: 'eyelet',
  wave: 'wave',
  sheer: 'sheer',
};

interface Catalog {
  metadata: CurtainTemplates;
  /** One for each template in `metadata`. */
  recipes: Recipe[];
}

export function createCatalog(): Catalog {
  const recipes: Recipe[] = [];

  function addRecipe<Template extends CurtainTemplate>(
    recipe: Recipe<Template>,
  ): Template {
    recipes.push(recipe);
    return recipe.template;
  }

  function addStrips(headingName: StripHeading): StripTemplate[] {
    return GATHER_RATIOS.map((gatherRatio, index) => {
      const name = `${NAME_PREFIXES[headingName]}_strip_${index}`;
      return addRecipe(
        createStripRecipe({ name, headingName, gatherRatio, seed: STRIP_SEED }),
      );
    });
  }

  function addTieBacks(
    headingName: TieBackHeading,
    side: 'left' | 'right',
  ): TieBackTemplate[] {
    const seed = TIE_BACK_SEEDS[side];
    return TIE_BACK_FOLD_COUNTS.map((foldCount, index) => {
      const name = `${NAME_PREFIXES[headingName]}_tie_back_${side}_${index}`;
      return addRecipe(
        createTieBackRecipe({ name, headingName, foldCount, seed }),
      );
    });
  }

  const metadata: CurtainTemplates = {
    strips: {
      pinchPleat: addStrips('pinchPleat'),
      pencilPleat: addStrips('pencilPleat'),
      eyelet: addStrips('eyelet'),
      wave: addStrips('wave'),
      sheer: addStrips('sheer'),
    },
    tieBacks: {
      pinchPleat: {
        left: addTieBacks('pinchPleat', 'left'),
        right: addTieBacks('pinchPleat', 'right'),
      },
      pencilPleat: {
        left: addTieBacks('pencilPleat', 'left'),
        right: addTieBacks('pencilPleat', 'right'),
      },
    },
    romanBlind: addRecipe(
      createRomanBlindRecipe('roman_blind', ROMAN_BLIND_SEED),
    ),
    swag: addRecipe(createSwagRecipe('swag', SWAG_SEED)),
    swagTail: addRecipe(createSwagTailRecipe('swag_tail', SWAG_TAIL_SEED)),
  };
  return { metadata, recipes };
}
