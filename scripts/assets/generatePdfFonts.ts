// Writes copies of Inter for the server's PDFs, with every character but only the OpenType features that they use.
// Evaluating the other features is a large part of a PDF's rendering time.
import { create as parseFont, type Font } from 'fontkit';
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const WEIGHTS = ['400Regular', '600SemiBold'];
const SUBSET_OPTIONS = { targetFormat: 'sfnt', keepFeatures: ['kern', 'tnum'], noHinting: true } as const;

async function generateFont(weight: string): Promise<void> {
  const fileName = `Inter_${weight}.ttf`;
  const font = await readFile(`node_modules/@expo-google-fonts/inter/${weight}/${fileName}`);
  const characters = String.fromCodePoint(...(parseFont(font) as Font).characterSet);
  await writeFile(`server/fonts/${fileName}`, await subsetFont(font, characters, SUBSET_OPTIONS));
}

await Promise.all(WEIGHTS.map(generateFont));
