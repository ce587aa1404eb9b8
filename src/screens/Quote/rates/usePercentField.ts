import { percentTextSchema, quoteSettingsSchema } from '@patiowright/core';
import { useState } from 'react';
import type { WorkingQuote } from '../useWorkingQuote';

export type PercentField = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

type TextEntry = { text: string; error: string | undefined; initialPct: number };

/** Applies each keystroke to the quote, so that an action or a navigation never depends on the field losing focus. */
export function usePercentField({ settings, editSettings }: WorkingQuote, name: 'markupPct' | 'taxPct'): PercentField {
  const [entry, setEntry] = useState<TextEntry | null>(null);

  function changeText(text: string): void {
    const initialPct = entry?.initialPct ?? settings[name];
    const { data, error } = percentTextSchema.pipe(quoteSettingsSchema.shape[name]).safeParse(completeNumberText(text));
    setEntry({ text, error: error?.issues[0].message, initialPct });

    // Typing an invalid 35 passes through a valid 3, which must not remain in effect.
    const percent = data ?? initialPct;
    if (percent !== settings[name]) {
      editSettings({ [name]: percent });
    }
  }

  return {
    value: entry?.text ?? String(settings[name]),
    error: entry?.error,
    onChangeText: changeText,
    onBlur: () => setEntry(currentEntry => (currentEntry?.error ? currentEntry : null)),
  };
}

/** An empty field, and the separator that begins `.5`, count as zero. */
function completeNumberText(text: string): string {
  return /^[.,]?$/.test(text.trim()) ? '0' : text;
}
