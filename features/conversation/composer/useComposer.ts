import { noop } from '@/tree-shaken/es-toolkit';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { GrowingInputProps } from '@/components/ui';
import { MESSAGE_MAX_LENGTH } from '@/contract/messages';
import { formatMessageBody } from '@/lib/chat';
import { directoryStore } from '@/lib/hooks/query/members';
import {
  editDraft,
  findMentionQuery,
  insertMention,
  parseDraft,
  serializeDraft,
  type MentionDraft,
} from '../text/mention-draft';
import { useMentionSuggestions, type MentionSuggestion } from './useMentionSuggestions';

export interface ComposerOptions {
  roomId: string;
  /** The text in the format of a message body. */
  value: string;
  autoFocus: boolean;
  /** Allows submitting an empty text. */
  hasAttachments?: boolean;
  onChange: (value: string) => void;
  /** The text is cleared only after this resolves. The caller reports a rejection. */
  onSubmit: (body: string) => Promise<void>;
  onEscape?: () => void;
}

interface ComposerState {
  inputProps: Omit<GrowingInputProps, 'ref'>;
  suggestions: MentionSuggestion[];
  activeIndex: number;
  /** The number of code points above `MESSAGE_MAX_LENGTH`. */
  excessLength: number;
  canSubmit: boolean;
  selectSuggestion: (suggestion: MentionSuggestion) => void;
  insertText: (text: string) => void;
  submitDraft: () => Promise<void>;
}

function parseValue(value: string): MentionDraft {
  const { membersById } = directoryStore.getState();
  return parseDraft(value, (token) => formatMessageBody(token, membersById));
}

export function useComposer({
  roomId,
  value,
  autoFocus,
  hasAttachments = false,
  onChange,
  onSubmit,
  onEscape,
}: ComposerOptions): ComposerState {
  const [draft, setDraft] = useState(() => parseValue(value));
  // A room can be in the navigation stack twice, and its other composer also changes `value`.
  if (serializeDraft(draft) !== value) setDraft(parseValue(value));
  const [caretRequest, setCaretRequest] = useState(autoFocus ? { offset: draft.caret } : null);
  /** `null` while the suggestions are dismissed. */
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const selection = useRef({ start: draft.caret, end: draft.caret });
  const isSubmitting = useRef(false);

  const query = activeIndex === null ? null : findMentionQuery(draft);
  const suggestions = useMentionSuggestions(roomId, query?.text);
  const body = value.trim();
  const excessLength = Math.max(0, [...body].length - MESSAGE_MAX_LENGTH);
  const canSubmit = (body !== '' || hasAttachments) && excessLength === 0;

  function updateDraft(newDraft: MentionDraft): void {
    setDraft(newDraft);
    setActiveIndex(0);
    onChange(serializeDraft(newDraft));
  }

  function selectSuggestion(suggestion: MentionSuggestion): void {
    if (!query) return;
    const newDraft = insertMention(draft, query, suggestion);
    updateDraft(newDraft);
    setCaretRequest({ offset: newDraft.caret });
  }

  function handleChangeText(text: string): void {
    const { start, end } = selection.current;
    updateDraft(editDraft(draft, text, start === end ? undefined : start));
  }

  const insertText = useLatestCallback((text: string) => {
    const textBeforeCaret = draft.text.slice(0, selection.current.start) + text;
    const offset = textBeforeCaret.length;
    handleChangeText(textBeforeCaret + draft.text.slice(selection.current.end));
    selection.current = { start: offset, end: offset };
    setCaretRequest({ offset });
  });

  // Keeps whatever was typed while `onSubmit` was pending.
  const removeSubmittedText = useLatestCallback((submittedText: string) => {
    if (!draft.text.startsWith(submittedText)) return;
    const remainingText = draft.text.slice(submittedText.length);
    updateDraft(editDraft(draft, remainingText, 0));
    setCaretRequest({ offset: remainingText.length });
  });

  const submitDraft = useLatestCallback(async () => {
    if (!canSubmit || isSubmitting.current) return;
    isSubmitting.current = true;
    await onSubmit(body).then(() => removeSubmittedText(draft.text), noop);
    isSubmitting.current = false;
  });

  function getKeyHandlers(): Record<string, (() => void) | undefined> {
    const index = activeIndex ?? 0;
    const activeSuggestion = suggestions[index];
    if (!activeSuggestion) return { Enter: submitDraft, Escape: onEscape };
    return {
      Enter: () => selectSuggestion(activeSuggestion),
      Tab: () => selectSuggestion(activeSuggestion),
      ArrowDown: () => setActiveIndex((index + 1) % suggestions.length),
      ArrowUp: () => setActiveIndex((index + suggestions.length - 1) % suggestions.length),
      Escape: () => setActiveIndex(null),
    };
  }

  const inputProps: ComposerState['inputProps'] = {
    value: draft.text,
    caretRequest,
    onChangeText: handleChangeText,
    onSelectionChange({ nativeEvent }) {
      selection.current = nativeEvent.selection;
    },
    onCommandKey(key) {
      const handleKey = getKeyHandlers()[key];
      handleKey?.();
      return handleKey !== undefined;
    },
  };

  return {
    inputProps,
    suggestions,
    activeIndex: activeIndex ?? 0,
    excessLength,
    canSubmit,
    selectSuggestion,
    insertText,
    submitDraft,
  };
}
