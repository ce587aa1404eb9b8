import { MAX_UNDO_STEP_COUNT } from '../../src/constants/saving';
import { selectLoadedDesign } from '../../src/store/designs/designSelectors';
import { applyDesignCommands, discardChanges, redoEdit, undoEdit } from '../../src/store/workingDesign/editThunks';
import { selectCanRedo, selectCanUndo, selectHistory } from '../../src/store/workingDesign/workingDesignSlice';
import { buildResizeCommand, editWidth, saveWidth, startStoreWithDesign, waitForEmptyQueue } from '../support/store';

async function openDesign() {
  const { store, designId } = await startStoreWithDesign();
  const getDesign = () => selectLoadedDesign(store.getState(), designId);
  return {
    store,
    designId,
    getDesign,
    getWidthIn: () => getDesign().spec.sections[0].widthIn,
    performGesture: (gestureId: string, widthsIn: number[]) =>
      widthsIn.forEach(widthIn =>
        store.dispatch(applyDesignCommands({ designId, gestureId, commands: [buildResizeCommand(widthIn)] })),
      ),
  };
}

test('undoes all edits of one gesture in one step', async () => {
  const { store, designId, getWidthIn, performGesture } = await openDesign();
  performGesture('first', [97, 98]);
  performGesture('second', [99, 100, 101]);

  store.dispatch(undoEdit(designId));

  expect(getWidthIn()).toBe(98);
});

test('records no step for a gesture that ends where it began', async () => {
  const { store, designId, performGesture } = await openDesign();

  performGesture('first', [97, 98, 96]);

  expect(selectCanUndo(store.getState(), designId)).toBe(false);
});

test('can still redo after a gesture that ends where it began', async () => {
  const { store, designId, getWidthIn, performGesture } = await openDesign();
  editWidth(store, designId, 120);
  store.dispatch(undoEdit(designId));
  performGesture('first', [97, 96]);

  store.dispatch(redoEdit(designId));

  expect(getWidthIn()).toBe(120);
});

test('cannot redo after a new edit', async () => {
  const { store, designId } = await openDesign();
  editWidth(store, designId, 120);
  store.dispatch(undoEdit(designId));

  editWidth(store, designId, 100);

  expect(selectCanRedo(store.getState(), designId)).toBe(false);
});

test('counts as saved once every edit is undone', async () => {
  const { store, designId, getDesign } = await openDesign();
  editWidth(store, designId, 120);

  store.dispatch(undoEdit(designId));

  expect(getDesign().saveStatus).toBe('saved');
});

test('counts as unsaved when an edit from before the save is undone', async () => {
  const { store, designId, getDesign } = await openDesign();
  saveWidth(store, designId, 120);
  await waitForEmptyQueue(store);

  store.dispatch(undoEdit(designId));

  expect(getDesign()).toMatchObject({ version: 2, saveStatus: 'unsaved' });
});

test('brings discarded changes back with undo', async () => {
  const { store, designId, getWidthIn } = await openDesign();
  editWidth(store, designId, 120);
  store.dispatch(discardChanges(designId));

  store.dispatch(undoEdit(designId));

  expect(getWidthIn()).toBe(120);
});

test('returns the error and applies nothing when one command is rejected', async () => {
  const { store, designId, getWidthIn } = await openDesign();

  const result = store.dispatch(
    applyDesignCommands({ designId, commands: [buildResizeCommand(120), { type: 'removeItem', itemId: 'missing' }] }),
  );

  expect(result).toMatchObject({ ok: false, error: { code: 'unknownItem' } });
  expect(getWidthIn()).toBe(96);
});

test('limits the number of undo steps', async () => {
  const { store, designId } = await openDesign();

  for (let stepIndex = 0; stepIndex <= MAX_UNDO_STEP_COUNT; stepIndex++) {
    editWidth(store, designId, 100 + stepIndex);
  }

  expect(selectHistory(store.getState(), designId).undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
});

test('notifies subscribers once for an edit', async () => {
  const { store, designId } = await openDesign();
  const listener = jest.fn();
  store.subscribe(listener);

  editWidth(store, designId, 120);

  expect(listener).toHaveBeenCalledTimes(1);
});
