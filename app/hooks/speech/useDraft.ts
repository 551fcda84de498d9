import {useState} from 'react';

type SaveValue<Value> = (
  value: Value,
  options: {onSettled: () => void},
) => void;

/**
 * A setting that a slider changes: `previewValue` shows a value during the
 * drag, and `commitValue` saves it. A failed save returns to `savedValue`.
 */
export function useDraft<Value>(
  savedValue: Value,
  saveValue: SaveValue<Value>,
) {
  const [draft, setDraft] = useState<Value | null>(null);

  return {
    value: draft ?? savedValue,
    previewValue: (value: Value) => setDraft(value),
    commitValue: (value: Value) => {
      setDraft(value);
      saveValue(value, {
        onSettled: () =>
          setDraft(current => (current === value ? null : current)),
      });
    },
  };
}
