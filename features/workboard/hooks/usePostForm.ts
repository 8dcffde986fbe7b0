import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { type Post, postContentSchema } from '@/contract/posts';

const postFormSchema = postContentSchema.omit({ fileIds: true });
export type PostForm = z.infer<typeof postFormSchema>;

export function usePostForm(post: Post | undefined): UseFormReturn<PostForm> {
  return useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: { title: post?.title ?? '', body: post?.body ?? '' },
  });
}
