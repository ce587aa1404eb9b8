/** A button that a component draws in its own style. */
export type Action = { label: string; onPress: () => void };
