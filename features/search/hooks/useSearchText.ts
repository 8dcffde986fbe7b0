import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 150;

type SearchText = { text: string; setText: (text: string) => void; query: string };

/** `query` follows `text` after a pause in typing. It is the route's `q`, so it survives a reload. */
export function useSearchText(): SearchText {
  const { q: query = '' } = useLocalSearchParams<{ q?: string }>();
  const navigation = useNavigation<{ setParams: (params: { q?: string }) => void }>();
  const [text, setText] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => navigation.setParams({ q: text.trim() || undefined }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [navigation, text]);

  return { text, setText, query };
}
