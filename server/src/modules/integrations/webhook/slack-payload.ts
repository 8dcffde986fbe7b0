import { z } from 'zod';

// Only the fields that carry text. Tools often send `null` for an unused field, and numbers as values.

const textSchema = z.union([z.string(), z.number(), z.boolean()]).transform(String).nullish();

const textObjectSchema = z.object({ type: textSchema, text: textSchema });
export type TextObject = z.infer<typeof textObjectSchema>;

/** A text object, button, image, or leaf of rich text. */
const leafElementSchema = z.object({
  type: textSchema,
  text: z.union([textObjectSchema, textSchema]).optional(),
  url: textSchema,
  /** An emoji's short code. */
  name: textSchema,
});

// Rich text nests no deeper than list, section and leaf, so the schema needs no recursion.
const sectionElementSchema = leafElementSchema.extend({ elements: z.array(leafElementSchema).nullish() });
const elementSchema = leafElementSchema.extend({ elements: z.array(sectionElementSchema).nullish() });
export type Element = z.infer<typeof elementSchema>;

const blockSchema = leafElementSchema.extend({
  fields: z.array(textObjectSchema).nullish(),
  accessory: leafElementSchema.nullish(),
  elements: z.array(elementSchema).nullish(),
  image_url: textSchema,
  alt_text: textSchema,
});
export type Block = z.infer<typeof blockSchema>;

const attachmentSchema = z.object({
  fallback: textSchema,
  pretext: textSchema,
  author_name: textSchema,
  title: textSchema,
  title_link: textSchema,
  text: textSchema,
  fields: z.array(z.object({ title: textSchema, value: textSchema })).nullish(),
  blocks: z.array(blockSchema).nullish(),
  actions: z.array(leafElementSchema).nullish(),
  image_url: textSchema,
  footer: textSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const slackPayloadSchema = z.object({
  text: textSchema,
  mrkdwn: z.unknown().optional(),
  blocks: z.array(blockSchema).nullish(),
  attachments: z.array(attachmentSchema).nullish(),
});
export type SlackPayload = z.infer<typeof slackPayloadSchema>;
