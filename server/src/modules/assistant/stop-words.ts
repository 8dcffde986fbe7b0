import type { Language } from '@/contract/languages';
import { normalizeText } from '@/contract/text-folding';

/** Interrogatives and function words: they form a question but do not identify its answer. */
const STOP_WORDS: Record<Language, string> = {
  en: `a an the of in on at to for from by with about as into and or but not is are was were be been being am do
    does did has have had can could will would should shall what which who whom whose when where why how many much
    i me my we us our you your he him his she her it its they them their this that these those there s t any some
    other if than so also please tell find show know say said kind type name called during between after before
    over under through against within without each both such more most very only get got make made take took`,
  es: `el la los las un una unos unas lo de del a al en por para con sobre como y e o u que no se es son era eran
    fue fueron ser está están estaba hay ha han había hace hizo tiene tienen tenía puede pueden puedo qué cuál
    cuáles quién quiénes cuándo dónde cómo cuánto cuánta cuántos cuántas yo me mi mis nos nuestro nuestra su sus
    le les este esta estos estas ese esa otro otra dime favor tipo llama nombre según desde hasta
    entre durante tras ante contra sin hacia más menos muy también además cada todo todos todas otros otras esos esas
    cuando donde cual cuales quien si pero sino porque algún alguna algunos algunas sido será sería estuvo estaban
    hubo habían hacen hacer hicieron tuvo tuvieron tenían podía podría debe deben llamaba llaman antes después`,
  vi: `là của và các những một có được bị đã đang sẽ ở tại trong trên cho với về từ để khi thì mà này đó không chưa
    gì nào ai đâu sao bao nhiêu mấy thế như vì tôi mình chúng ta họ hãy biết vậy ạ à nhỉ điều việc sự cái vào bởi
    loại gọi tên ra theo sau trước giữa đến tới bằng hay hoặc nhưng nếu do nên cũng còn vẫn lại rất hơn nhất
    nhiều khác mỗi mọi phải thể làm nó ông bà anh chị ấy kia đây lâu`,
  id: `apa apakah siapa kapan mana dimana mengapa kenapa bagaimana berapa yang di ke dari dan atau untuk dengan pada
    dalam tentang oleh adalah ada ini itu akan sudah telah bisa dapat tidak saya aku kami kita anda kamu mereka
    tolong sebuah jenis nama disebut`,
  zh: `的 了 是 在 和 与 或 有 被 把 对 从 为 由 于 以 中 上 吗 呢 吧 啊 会 能 可以 要 我 我们 你 他 她 它 他们 这 那 这个 那个 其 个 种
    一个 一种 什么 什么样 为什么 为何 哪 哪个 哪些 哪里 哪儿 哪种 哪一 在哪 在哪里 谁 是谁 何时 时候 如何 怎么 怎样 多少 有多少
    几 几点 多久 请 请问 叫 称为 名字 是在 我的`,
  ja: `は が を に へ と で の も や か ね よ から まで について です ですか ます ますか でした した し て た だ な する され れ いる い
    ある あり この その これ それ 何 なに なん 何時 いつ どこ 誰 だれ どれ どの どんな どう なぜ いくら いくつ 私 教え ください すか ま`,
  ko: `은 는 이 가 을 를 의 에 좀 그 저 제 내 우리 무엇 무엇인가요 무엇입니까 무슨 뭐 뭐야 뭐예요 뭐죠 뭔가요 언제 언제야 언제예요
    언제인가요 언제까지 어디 어디야 어디예요 어디인가요 어디에 어디서 어디에서 누가 누구 누구야 누구예요 누구인가요 왜 어떻게 어떤 어느 몇
    얼마 얼마야 얼마예요 얼마인가요 얼마나 알려줘 알려주세요 있나요 있어 있어요 하나요 해요 해야 되나요 돼요 인가요`,
  th: `อะไร ใคร ที่ไหน ไหน เมื่อไร เมื่อไหร่ เมื่อ ทำไม อย่างไร ยังไง เท่าไร เท่าไหร่ เท่าใด กี่ ใด ไหม หรือ บ้าง ครับ ค่ะ คะ คือ เป็น มี ได้ จะ
    ถูก ที่ ซึ่ง ของ ใน กับ และ จาก โดย เพื่อ ให้ ว่า การ ความ นี้ นั้น อยู่ ไป มา ฉัน ผม เรา ช่วย บอก เรียก ชื่อ สิ่ง
    สำหรับ ตาม ต่อ แก่ ถึง ระหว่าง หลัง ก่อน แต่ ถ้า หาก ก็ ยัง แล้ว ด้วย อีก อื่น มาก ที่สุด กว่า อย่าง สามารถ ต้อง ทำ ทำให้ ได้รับ เขา พวก มัน ประเภท`,
};

export const STOP_WORD_SETS: Set<string>[] = Object.values(STOP_WORDS).map(
  (words) => new Set(normalizeText(words).split(/\s+/)),
);
