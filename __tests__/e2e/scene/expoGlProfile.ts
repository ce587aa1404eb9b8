import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { GlProfile } from './page/glRecorder';

const SOURCE_DIRECTORY = join(dirname(require.resolve('expo-gl/package.json')), 'common');

function readSource(fileName: string): string {
  return readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8');
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return Array.from(source.matchAll(pattern), match => match[1]);
}

/** Reads what expo-gl implements from the C++ sources of the installed version. */
export function readExpoGlProfile(): GlProfile {
  const implementation = readdirSync(SOURCE_DIRECTORY)
    .filter(fileName => /^EXWebGLMethods.*\.cpp$/.test(fileName))
    .map(readSource)
    .join('\n');
  const declaredMethods = listCaptures(readSource('EXWebGLMethods.def'), /^NATIVE_(?:WEBGL2_)?METHOD\((\w+)\)/gm);
  const unimplementedMethods = listCaptures(implementation, /^UNIMPL_NATIVE_METHOD\((\w+)\)/gm);
  const [throwingCases] = listCaptures(
    implementation,
    /((?:case GL_\w+:\s+)+)throw std::runtime_error\(\s*"EXGL: getParameter/g,
  );
  if (declaredMethods.length === 0 || unimplementedMethods.length === 0 || !throwingCases) {
    throw new Error(`The macros in ${SOURCE_DIRECTORY} no longer match the expected patterns`);
  }
  return {
    supportedMethods: declaredMethods.filter(method => !unimplementedMethods.includes(method)),
    unsupportedParameters: listCaptures(throwingCases, /GL_(\w+)/g),
  };
}
