import { screen } from '@testing-library/react-native';
import { renderDesigner } from '../support/designer';
import { SINK, SINK_SPEC } from '../support/designerSpecs';
import { holdPart } from '../support/drags';

function getEndDistances() {
  return screen.getAllByLabelText(/from the (left|right) end/).map(label => label.props['aria-label']);
}

describe('Live distances', () => {
  test('dragging a sink 1 in to the right updates both end distances by 1 in', async () => {
    await renderDesigner({ spec: SINK_SPEC });
    const moveSink = await holdPart(SINK);
    expect(getEndDistances()).toEqual(['10″ from the left end', '71″ from the right end']);

    moveSink(1);

    expect(getEndDistances()).toEqual(['11″ from the left end', '70″ from the right end']);
  });
});
