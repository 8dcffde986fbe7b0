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
function buildPdf(stringObject: string, fontEntries: string) {
  const stream = `BT /F1 12 Tf 72 720 Td ${stringObject} Tj ET`;
  return `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <</Length ${stream.length}>> stream
${stream}
endstream endobj
5 0 obj <</Type /Font ${fontEntries}>> endobj
trailer <</Root 1 0 R>>
%%EOF`;
}

export function createPdf(text: string) {
  return buildPdf(`(${text})`, '/Subtype /Type1 /BaseFont /Helvetica');
}

/** Its font names the predefined character map `UniJIS-UCS2-H` and embeds none. */
export function createJapanesePdf(text: string) {
  const fontEntries = `/Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H /DescendantFonts [<<
    /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3
    /CIDSystemInfo <</Registry (Adobe) /Ordering (Japan1) /Supplement 2>>
    /FontDescriptor <</Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6>> >>]`;
  return buildPdf(`<${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`, fontEntries);
}

export function createDocx(text: string) {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const xml = `<w:document xmlns:w="${namespace}"><w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;
  return zipSync({ 'word/document.xml': strToU8(xml) });
}
