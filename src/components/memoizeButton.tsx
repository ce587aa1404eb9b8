import { memo, type FunctionComponent } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import type { Action } from './action';

/** Like `memo`, except that a new `onPress` takes effect without a render, so callers can pass an inline function. */
export function memoizeButton<Props extends Pick<Action, 'onPress'>>(
  PlainButton: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedButton = memo(PlainButton);
  return function StableButton(props) {
    const onPress = useStableCallback(props.onPress);
    return <MemoizedButton {...props} onPress={onPress} />;
  };
}
