import type { DesignSpec } from '../schema';
import type { DesignChange } from './change';

export type ChangeDescription = Omit<DesignChange, 'priceDeltaCents'>;

/** `applyChange` makes this one change. Its result is only priced, so it can break placement rules. */
export type ChangeStep = ChangeDescription & { applyChange: (spec: DesignSpec) => DesignSpec };
