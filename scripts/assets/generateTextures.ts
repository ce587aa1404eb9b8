// Writes assets/textures. An optional argument limits the run to the names with that prefix:
//   npm run assets:textures -- sid-brick
import { writeFile } from 'node:fs/promises';
import { encodeCubeMapJson } from './environment/cubeMap';
import { encodeRadianceFile } from './environment/radianceFile';
import { resolveTexturePath } from './output';
import { TEXTURE_RECIPES } from './textureRecipes';
import { bakeTexture } from './textures/bake';
import { bakeLookupMaps } from './textures/lookupMaps';

async function bakeEnvironment(): Promise<void> {
  await writeFile(resolveTexturePath('environment.json'), encodeCubeMapJson());
  await writeFile(resolveTexturePath('environment.hdr'), encodeRadianceFile());
}

const TASKS = [
  { name: 'lookup', bake: bakeLookupMaps },
  { name: 'environment', bake: bakeEnvironment },
  ...TEXTURE_RECIPES.map(recipe => ({ name: recipe.name, bake: () => bakeTexture(recipe) })),
];

async function generateTextures(namePrefix = ''): Promise<void> {
  const tasks = TASKS.filter(task => task.name.startsWith(namePrefix));
  if (tasks.length === 0) {
    throw new RangeError(`namePrefix must start one of ${TASKS.map(task => task.name).join(', ')}; received ${namePrefix}`);
  }
  for (const task of tasks) {
    await task.bake();
    console.log(`Baked ${task.name}`);
  }
}

await generateTextures(process.argv[2]);
