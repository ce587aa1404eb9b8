import isEqual from 'fast-deep-equal';
import { memo, type FunctionComponent } from 'react';

/** Like `memo`, for props that are rebuilt with equal contents. `getInputs` returns all that the render depends on. */
export function memoizeByValue<Props extends object>(
  PlainComponent: FunctionComponent<Props>,
  getInputs: (props: Props) => unknown = props => props,
): FunctionComponent<Props> {
  return memo(PlainComponent, (previous, next) => isEqual(getInputs(previous), getInputs(next)));
}
