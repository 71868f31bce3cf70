import { useState } from 'react';

import { useStoredValue } from '../../data/use-stored-value';

/** The message being written in `threadId`. Its text is stored; `attachment` is `{ file, materialId }`. */
export function useDraft(threadId) {
  const { value: storedText, saveValue } = useStoredValue(`draft-${threadId}`);
  const [typedText, setTypedText] = useState(null);
  const [attachment, setAttachment] = useState({});
  const text = typedText ?? storedText ?? '';

  function changeText(nextText) {
    setTypedText(nextText);
    saveValue(nextText || null);
  }

  /** Takes a failed entry of the outbox back, below whatever is typed already. */
  function restoreEntry({ text: entryText, file, materialId, canRetry }) {
    changeText([text, entryText].filter(Boolean).join('\n'));
    if (file) setAttachment({ file: canRetry ? file : undefined, materialId });
  }

  return { text, attachment, changeText, setAttachment, restoreEntry };
}
