import type { Graphics } from '../../src/services/graphics';

async function rejectWithoutContext(): Promise<never> {
  throw new Error('The fake graphics service has no GL context');
}

/** Its `Canvas` never mounts its children, so three is not loaded. */
export function createFakeGraphics(): Graphics {
  return { Canvas: () => null, loadTexture: rejectWithoutContext, takeSnapshot: rejectWithoutContext };
}
