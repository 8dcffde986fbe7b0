import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Transaction } from '../../../db/database';
import { documentSections } from '../search.tables';
import { buildTsvector } from '../text/lexemes';

/** Up to 1,500 characters that end at the text's end, else after a sentence, else after a space, else anywhere. */
const SECTION_PATTERN = /.{1,1500}$|.{500,1500}(?:[。！？\n]|[.!?]\s)|.{500,1500}\s|.{1,1500}/gsu;
/** Keeps the tokenising between two statements to a few milliseconds. */
const SECTIONS_PER_INSERT = 20;

type DocumentSource = { fileId: string } | { postId: string };
type DocumentKey = DocumentSource & { workspaceId: string };

export async function unindexDocument(tx: Transaction, source: DocumentSource): Promise<void> {
  const { fileId, postId } = documentSections;
  await tx
    .delete(documentSections)
    .where('fileId' in source ? eq(fileId, source.fileId) : eq(postId, source.postId));
}

/** Replaces the sections of a file or post. A document without text gets one empty section for its title. */
export async function indexDocument(
  tx: Transaction,
  key: DocumentKey,
  title: string,
  text: string,
): Promise<void> {
  await unindexDocument(tx, key);
  const sections: string[] = text.match(SECTION_PATTERN) ?? [''];
  for (const batch of chunk(sections, SECTIONS_PER_INSERT)) {
    await tx
      .insert(documentSections)
      .values(
        batch.map((section) => ({ ...key, text: section, terms: buildTsvector(`${title}\n${section}`) })),
      );
  }
}
