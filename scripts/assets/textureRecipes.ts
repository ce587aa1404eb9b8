import { FINISH_TILE_IN, PAVER_TILE_IN } from '../../src/scene/mesh/textureScale';
import { sampleBluestone } from './recipes/bluestone';
import { sampleBrick } from './recipes/brick';
import { sampleConcrete } from './recipes/concrete';
import { sampleBlackGranite, sampleIvoryGranite } from './recipes/granite';
import { sampleLedgestone } from './recipes/ledgestone';
import { samplePavers } from './recipes/pavers';
import { samplePlank } from './recipes/plank';
import { samplePorcelain } from './recipes/porcelain';
import { sampleQuartzite } from './recipes/quartzite';
import { sampleStucco } from './recipes/stucco';
import { sampleTravertine } from './recipes/travertine';
import type { TextureRecipe } from './textures/recipe';

const STANDARD_FINISH = { tileIn: FINISH_TILE_IN, sizePx: 512 };
const DETAILED_FINISH = { tileIn: FINISH_TILE_IN, sizePx: 1024 };

export const TEXTURE_RECIPES: TextureRecipe[] = [
  { ...STANDARD_FINISH, name: 'top-granite-black', sampleTexel: sampleBlackGranite },
  { ...STANDARD_FINISH, name: 'top-granite-ivory', sampleTexel: sampleIvoryGranite },
  { ...DETAILED_FINISH, name: 'top-quartzite-white', sampleTexel: sampleQuartzite, needsHighQuality: true },
  { ...STANDARD_FINISH, name: 'top-concrete-charcoal', sampleTexel: sampleConcrete },
  { ...STANDARD_FINISH, name: 'top-bluestone', sampleTexel: sampleBluestone },
  { ...STANDARD_FINISH, name: 'top-travertine', sampleTexel: sampleTravertine },
  { ...DETAILED_FINISH, name: 'sid-ledgestone', sampleTexel: sampleLedgestone },
  { ...STANDARD_FINISH, name: 'sid-stucco', sampleTexel: sampleStucco },
  { ...DETAILED_FINISH, name: 'sid-brick', sampleTexel: sampleBrick },
  { ...STANDARD_FINISH, name: 'sid-plank', sampleTexel: samplePlank },
  { ...STANDARD_FINISH, name: 'sid-porcelain', sampleTexel: samplePorcelain },
  { tileIn: PAVER_TILE_IN, sizePx: 1024, name: 'pavers', sampleTexel: samplePavers, needsHighQuality: true },
];
