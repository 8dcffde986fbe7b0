import { strToU8, zipSync } from 'fflate';
import { assistantEndpoints } from '@/contract/assistant';
import { type PostContent, postEndpoints } from '@/contract/posts';
import { searchEndpoints, type SearchRequest } from '@/contract/search';
import type { TestAccount } from './accounts';

export function searchWorkspace(account: TestAccount, q: string, options: Partial<SearchRequest> = {}) {
  return account.callEndpoint(searchEndpoints.searchWorkspace, { query: { q, ...options } });
}

export function askQuestion(account: TestAccount, question: string) {
  return account.callEndpoint(assistantEndpoints.askQuestion, { body: { question } });
}

export async function createPost(account: TestAccount, content: Partial<PostContent> = {}) {
  const body = { title: 'Office update', body: '', ...content };
  return (await account.callEndpoint(postEndpoints.createPost, { body })).post;
}

/** A one-page PDF. It has no cross-reference table, which readers rebuild. */
export function createPdf(text: string) {
  const stream = `BT /F1 12 Tf 72 720 Td (${text}) Tj ET`;
  return `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <</Length ${stream.length}>> stream
${stream}
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
trailer <</Root 1 0 R>>
%%EOF`;
}

export function createDocx(text: string) {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const xml = `<w:document xmlns:w="${namespace}"><w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;
  return zipSync({ 'word/document.xml': strToU8(xml) });
}
