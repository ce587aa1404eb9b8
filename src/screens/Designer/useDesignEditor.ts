import type { DesignCommand, DesignIssue, DesignSpec } from '@patiowright/core';
import { useMemo, useRef } from 'react';
import type { Action } from '../../components/action';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useScreenToast } from '../../hooks/useScreenToast';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { applyDesignCommands, discardChanges, redoEdit, undoEdit } from '../../store/workingDesign/editThunks';
import { useDesignField } from './useDesignField';

type EditOptions = {
  /** Announces a destructive edit in a toast with Undo. */
  undoMessage?: string;
  /** Called once the edit is applied, either at once or through its suggested fix. */
  onApplied?: () => void;
};

/** The members of the editor that keep their identity across edits. */
export type EditActions = {
  designId: string;
  /** Applies `commands` as one undo step, or tells the user why not and offers the suggested fix. */
  applyEdit: (commands: DesignCommand[], options?: EditOptions) => void;
  /** The edits between these two calls are one undo step, and stop at the first limit. */
  startHold: () => void;
  endHold: () => void;
};

export type EditorControls = EditActions & {
  markupPct: number;
  isReadOnly: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
  discardChanges: () => void;
};

export type DesignEditor = EditorControls & { spec: DesignSpec };

type Hold = { gestureId: string; isAtLimit: boolean };

export function useDesignEditor(designId: string, isReadOnly: boolean): EditorControls {
  const dispatch = useAppDispatch();
  const markupPct = useDesignField(designId, 'markupPct');
  const { haptics, createUuid } = useServices();
  const { showToast, hideToast } = useScreenToast();
  const holdRef = useRef<Hold | null>(null);
  const undoAction = { label: 'Undo', onPress: () => dispatch(undoEdit(designId)) };

  function reportLimit(message: string, action?: Action): void {
    holdRef.current &&= { ...holdRef.current, isAtLimit: true };
    haptics.playError();
    showToast({ message, action });
  }

  function reportError({ message, suggestedFix }: DesignIssue, options: EditOptions): void {
    reportLimit(
      message,
      suggestedFix && { label: suggestedFix.label, onPress: () => applyEdit(suggestedFix.commands, options) },
    );
  }

  function applyEdit(commands: DesignCommand[], options: EditOptions = {}): void {
    if (isReadOnly || holdRef.current?.isAtLimit) {
      return;
    }
    const result = dispatch(applyDesignCommands({ designId, commands, gestureId: holdRef.current?.gestureId }));
    if (!result.ok) {
      reportError(result.error, options);
      return;
    }
    if (result.clampMessage) {
      reportLimit(result.clampMessage);
    } else if (options.undoMessage) {
      showToast({ message: options.undoMessage, action: undoAction });
    } else {
      hideToast();
    }
    options.onApplied?.();
  }

  return {
    designId,
    markupPct,
    isReadOnly,
    applyEdit: useStableCallback(applyEdit),
    startHold: useStableCallback(() => {
      holdRef.current = { gestureId: createUuid(), isAtLimit: false };
    }),
    endHold: useStableCallback(() => {
      holdRef.current = null;
    }),
    undoEdit() {
      hideToast();
      dispatch(undoEdit(designId));
    },
    redoEdit() {
      hideToast();
      dispatch(redoEdit(designId));
    },
    discardChanges() {
      dispatch(discardChanges(designId));
      showToast({ message: 'Changes discarded', action: undoAction });
    },
  };
}

/** Narrows an editor to an object that a memoized component can take as a prop. */
export function useEditActions({ designId, applyEdit, startHold, endHold }: EditActions): EditActions {
  return useMemo(() => ({ designId, applyEdit, startHold, endHold }), [designId, applyEdit, startHold, endHold]);
}
