import type { RoomCreation } from '@/contract/rooms';
import type { DemoMemberKey } from './company';

/** In a body, `@key` mentions that demo member and `@everyone` the whole room. */
export type DemoLine = [sender: DemoMemberKey, body: string, extras?: DemoLineExtras];

type DemoLineExtras = {
  reactions?: Record<string, DemoMemberKey[]>;
  replies?: DemoLine[];
  isPinned?: boolean;
};

export type DemoConversation = Pick<RoomCreation, 'type' | 'name' | 'topic'> & {
  isPublic?: boolean;
  /** Everyone, when omitted. The sender of the first line creates the room. */
  memberKeys?: DemoMemberKey[];
  /** The lines are spread evenly between these two ages. */
  minutesAgo: [first: number, last: number];
  /** How many of the last lines each member has not read. The others have read everything. */
  unreadCounts?: Partial<Record<DemoMemberKey, number>>;
  favoriteOf?: DemoMemberKey[];
  mutedBy?: DemoMemberKey[];
  lines: [DemoLine, ...DemoLine[]];
};

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    type: 'channel',
    name: 'general',
    topic: 'Company-wide news',
    isPublic: true,
    minutesAgo: [3000, 95],
    unreadCounts: { jiwon: 1, ploy: 3, wei: 2, mateo: 1 },
    lines: [
      [
        'jiwon',
        'Welcome to Madang, @everyone. Write in whichever language you think in.',
        { isPinned: true, reactions: { '👋': ['mai', 'ploy', 'wei', 'sari'], '🍵': ['haruka', 'mateo'] } },
      ],
      [
        'olivia',
        'Please say hello to @ploy, who now looks after our partners from Bangkok.',
        {
          reactions: { '🎉': ['jiwon', 'quang', 'minho'] },
          replies: [
            ['ploy', 'สวัสดีค่ะทุกคน ยินดีที่ได้ร่วมงานนะคะ'],
            ['mai', 'Chào mừng Ploy! Cần gì cứ nhắn mình nhé.'],
            ['sari', 'Selamat bergabung, Ploy!'],
          ],
        },
      ],
      ['daniel', 'Expense claims for this month close on **Friday at 17:00** Seoul time.'],
      [
        'sari',
        'The Jakarta warehouse passed its food safety audit with no findings.',
        { reactions: { '👏': ['jiwon', 'daniel', 'olivia'] } },
      ],
      ['olivia', 'The all-hands moves to Thursday at 16:00, so that Madrid can join.'],
    ],
  },
  {
    type: 'channel',
    name: 'spring-launch',
    topic: 'First-flush green tea, on shelves in April',
    isPublic: true,
    memberKeys: ['seoyeon', 'jiwon', 'haruka', 'minho', 'mateo', 'quang', 'mai', 'sari'],
    minutesAgo: [70, 3],
    unreadCounts: { jiwon: 3, minho: 4, sari: 2, mai: 1 },
    favoriteOf: ['jiwon', 'seoyeon'],
    lines: [
      [
        'seoyeon',
        '봄 신제품 출시일은 **4월 12일(월)**로 확정했습니다.',
        { isPinned: true, reactions: { '🎉': ['jiwon', 'mateo', 'quang'] } },
      ],
      [
        'mateo',
        'The tin comes in matte or gloss. Which one goes to the printer?',
        {
          replies: [
            ['seoyeon', 'Matte. Gloss showed every fingerprint in the shop test.'],
            ['sari', 'Matte adds four days at the factory, and the schedule has room for that.'],
            ['mateo', '¡Perfecto! Matte it is.'],
          ],
        },
      ],
      [
        'quang',
        'Pre-orders from Hà Nội passed 2,000 tins this morning.',
        { reactions: { '🔥': ['jiwon', 'seoyeon'], '👍': ['haruka'] } },
      ],
      ['jiwon', 'Wonderful news. Can the shop handle that on launch day?'],
      ['haruka', 'Yes. We load-tested checkout at five times last year’s peak.'],
      ['haruka', '予約ページは来週の月曜日に公開します。'],
      ['seoyeon', '@jiwon could you approve the final price list by tomorrow?'],
    ],
  },
  {
    type: 'channel',
    name: 'engineering',
    topic: 'The online shop and internal tools',
    isPublic: true,
    memberKeys: ['haruka', 'minho', 'wei', 'seoyeon', 'mateo'],
    minutesAgo: [1600, 40],
    unreadCounts: { haruka: 1, seoyeon: 3 },
    lines: [
      ['haruka', 'Release 4.2 goes out on Wednesday. Anything still open?'],
      [
        'wei',
        '库存同步的问题已经修复，加一个索引就好了：\n```\ncreate index on stock (warehouse_id, sku);\n```',
        { reactions: { '🚀': ['haruka', 'minho'] } },
      ],
      [
        'minho',
        '결제 화면의 `timeout` 오류는 오늘 안에 수정하겠습니다.',
        { replies: [['haruka', 'Thanks. Add a test for slow networks, please.']] },
      ],
      ['wei', '@haruka staging is ready for your review.'],
    ],
  },
  {
    type: 'channel',
    name: 'leadership',
    topic: 'Budget and hiring',
    memberKeys: ['jiwon', 'seoyeon', 'haruka', 'quang', 'sari', 'daniel'],
    minutesAgo: [1750, 1500],
    lines: [
      ['jiwon', '내년 예산안을 금요일까지 검토해 주세요. Please review next year’s budget by Friday.'],
      ['daniel', 'The marketing budget is 180 million won, 12% more than this year.'],
      ['quang', 'That covers a second account manager in Đà Nẵng.', { reactions: { '👍': ['jiwon'] } }],
    ],
  },
  {
    type: 'channel',
    name: 'sales-asia',
    topic: 'Quotes and partners',
    isPublic: true,
    memberKeys: ['quang', 'mai', 'ploy', 'sari', 'wei'],
    minutesAgo: [400, 25],
    unreadCounts: { quang: 2 },
    lines: [
      ['quang', '@mai em gửi báo giá cho chuỗi khách sạn trước thứ Sáu nhé.'],
      ['mai', 'Dạ, em đã gửi sáng nay rồi anh.', { reactions: { '🙏': ['quang'] } }],
      ['wei', '上海的经销商请我们确认报价单。'],
      ['ploy', 'พรุ่งนี้มีประชุมทีมกับพาร์ทเนอร์ตอนสิบโมงค่ะ'],
    ],
  },
  {
    type: 'group',
    name: 'Lunch in Seongsu',
    memberKeys: ['minho', 'jiwon', 'seoyeon', 'olivia', 'daniel'],
    minutesAgo: [190, 170],
    unreadCounts: { jiwon: 2 },
    mutedBy: ['jiwon'],
    lines: [
      ['minho', '오늘 점심 칼국수 어때요?', { reactions: { '🍜': ['seoyeon', 'olivia'] } }],
      ['olivia', 'Count me in. Lobby at noon?'],
      ['daniel', 'Save me a seat, I’m ten minutes behind.'],
    ],
  },
  {
    type: 'direct',
    memberKeys: ['haruka', 'jiwon'],
    minutesAgo: [30, 12],
    unreadCounts: { haruka: 1 },
    lines: [
      ['haruka', 'Do you have fifteen minutes for the hiring plan today?'],
      ['jiwon', 'Of course. Does 15:00 work?', { reactions: { '👌': ['haruka'] } }],
      ['jiwon', 'I’ll call you from here.'],
    ],
  },
  {
    type: 'direct',
    memberKeys: ['mateo', 'jiwon'],
    minutesAgo: [1480, 55],
    unreadCounts: { jiwon: 1 },
    lines: [
      ['jiwon', 'The new label is beautiful. Thank you, Mateo.'],
      ['mateo', '¡Muchas gracias! The printed proofs reach Seoul on Tuesday.'],
    ],
  },
  {
    type: 'direct',
    memberKeys: ['jiwon'],
    minutesAgo: [4400, 4400],
    lines: [['jiwon', 'For the all-hands: spring launch, the Jakarta audit, two new roles.']],
  },
];
