// Renders assets/images with the app's scene code, and writes their tables to src/constants/generated.
// Optional arguments limit the run to the image sets with those names:
//   npm run assets:images -- template layout
import type { Page } from '@playwright/test';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { ENCODERS_BY_FORMAT } from './encoders';
import { IMAGE_SETS } from './imageSets';
import { buildImageTableSource, getImageDirectory, getImagePath } from './imageTable';
import { renderSupersampledPng, runWithRenderPage } from './renderPage';
import type { ImageSet } from './types';

function getImageSet(name: string): ImageSet {
  const imageSet = IMAGE_SETS.find(candidate => candidate.name === name);
  if (!imageSet) {
    throw new RangeError(`name must be one of ${IMAGE_SETS.map(set => set.name).join(', ')}; received ${name}`);
  }
  return imageSet;
}

async function writeImages(page: Page, imageSet: ImageSet): Promise<void> {
  const encodeImage = ENCODERS_BY_FORMAT[imageSet.format];
  await mkdir(getImageDirectory(imageSet), { recursive: true });
  for (const request of imageSet.requests) {
    const png = await renderSupersampledPng(page, request);
    await writeFile(getImagePath(imageSet, request.key), await encodeImage(png, request.size));
  }
}

async function writeImageTable(imageSet: ImageSet): Promise<void> {
  const filepath = `src/constants/generated/${imageSet.name}Images.ts`;
  const prettierConfig = await resolveConfig(filepath);
  await writeFile(filepath, await format(buildImageTableSource(imageSet), { ...prettierConfig, filepath }));
}

async function removeStaleImages(imageSet: ImageSet): Promise<void> {
  const directory = getImageDirectory(imageSet);
  const expectedPaths = imageSet.requests.map(request => getImagePath(imageSet, request.key));
  const existingPaths = (await readdir(directory)).map(fileName => `${directory}/${fileName}`);
  await Promise.all(existingPaths.filter(path => !expectedPaths.includes(path)).map(path => rm(path)));
}

const names = process.argv.slice(2);
const imageSets = names.length > 0 ? names.map(getImageSet) : IMAGE_SETS;

await runWithRenderPage(async page => {
  for (const imageSet of imageSets) {
    await writeImages(page, imageSet);
    await writeImageTable(imageSet);
    await removeStaleImages(imageSet);
    console.log(`Rendered ${imageSet.requests.length} ${imageSet.name} images`);
  }
});
