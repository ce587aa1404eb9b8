/** A button that a component draws in its own style. */
export type Action = { label: string; onPress: () => void };

/** The accessibility hint of a button that shows a lock. */
export const LOCKED_HINT = 'Needs an upgrade';
