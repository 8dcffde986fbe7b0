import * as z from '@/tree-shaken/zod';

export const LANGUAGES = ['en', 'ko', 'ja', 'zh', 'vi', 'id', 'th', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
