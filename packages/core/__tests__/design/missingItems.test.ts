import fc from 'fast-check';
import { STARTER_CATALOG } from '../../../../dev/starterCatalog';
import { getDesignWarnings, listAdditiveFixes, listMissingItemCommands } from '../../src';
import { assertProperty } from '../support/assertProperty';
import { editedSpecArbitrary } from '../support/designArbitraries';
import { applyOrThrow, buildPlunge, buildSingleSectionSpec } from '../support/designBuilders';

test('the commands are accepted together and leave no check that adding an item would fix', () => {
  assertProperty(
    fc.property(editedSpecArbitrary, spec => {
      const completedSpec = applyOrThrow(spec, ...listMissingItemCommands(spec, STARTER_CATALOG));

      expect(listAdditiveFixes(getDesignWarnings(completedSpec, STARTER_CATALOG))).toEqual([]);
    }),
  );
});

test('a fix that would remove or resize something is left out', () => {
  const spec = buildSingleSectionSpec({ plunge: buildPlunge(30), overhangIn: 10 });

  expect(listMissingItemCommands(spec, STARTER_CATALOG)).toEqual([]);
});
