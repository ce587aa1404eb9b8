const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_ASSET_BYTES = 8 * BYTES_PER_MEGABYTE;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|server|__tests__)[\\/]/;

export type BundleReport = {
  /** Relative to the repository root. */
  sourcePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
};

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function findBundleViolations({ sourcePaths, bytecodeBytes, assetBytes }: BundleReport): string[] {
  const violations = sourcePaths
    .filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
    .map(path => `${path} must not be in a release bundle`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`Bytecode is ${formatMegabytes(bytecodeBytes)}, over ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    violations.push(`Assets are ${formatMegabytes(assetBytes)}, over ${formatMegabytes(MAX_ASSET_BYTES)}`);
  }
  return violations;
}
