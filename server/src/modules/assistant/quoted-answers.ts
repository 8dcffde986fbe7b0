import type { Answer, Citation } from '@/contract/assistant';
import type { Language } from '@/contract/languages';

const NO_SOURCE_TEXTS: Record<Language, string> = {
  en: 'I found no source for that in the messages, posts and files that you can read. Try other words.',
  ko: '볼 수 있는 메시지, 게시물, 파일에서 근거를 찾지 못했습니다. 다른 표현으로 질문해 보세요.',
  ja: '閲覧できるメッセージ、投稿、ファイルの中に出典が見つかりませんでした。別の言葉で試してください。',
  zh: '在你可查看的消息、帖子和文件中没有找到相关来源。请换个说法再试。',
  vi: 'Tôi không tìm thấy nguồn nào trong các tin nhắn, bài đăng và tệp mà bạn xem được. Hãy thử từ khác.',
  id: 'Saya tidak menemukan sumbernya di pesan, postingan, dan file yang dapat Anda baca. Coba kata lain.',
  th: 'ไม่พบแหล่งข้อมูลในข้อความ โพสต์ และไฟล์ที่คุณอ่านได้ ลองใช้คำอื่น',
  es: 'No he encontrado ninguna fuente en los mensajes, publicaciones y archivos que puedes leer. Prueba con otras palabras.',
};

/** Inline syntax anywhere, and the list and heading markers that act only at the start of a line. */
const MARKDOWN_SYNTAX = /[\\`*_~[\]<>]|&(?=#?\w+;)|^[#+-]|(?<=^\d{1,9})[.)]/g;

function quoteExcerpt({ excerpt }: Citation, index: number): string {
  return `> ${excerpt.replace(/\s+/g, ' ').replace(MARKDOWN_SYNTAX, '\\$&')} [${index + 1}]`;
}

export function buildQuotedAnswer(citations: Citation[]): Answer {
  return { kind: 'quoted', answer: citations.map(quoteExcerpt).join('\n\n'), citations };
}

export function buildNoSourceAnswer(language: Language): Answer {
  return { kind: 'no_source', answer: NO_SOURCE_TEXTS[language], citations: [] };
}
