import type { ServerContext } from '@/server/src/context';
import { createComment } from '@/server/src/modules/posts/comments.service';
import { createPost, pinPost } from '@/server/src/modules/posts/posts.service';
import type { DemoCompany } from './company';

const HANDBOOK_BODY = `- **Expense reports** are due on the 5th of each month. Send receipts to Daniel.
- To request a **vacation**, open Attendance and pick the dates. Half days are fine.
- The guest Wi-Fi password is \`first-flush\`.`;

const SALES_BODY = `The spring blend sold out in two cities.

| City | Boxes | Growth |
| --- | --- | --- |
| Hà Nội | 1,840 | +22% |
| Bangkok | 1,310 | +14% |
| Jakarta | 960 | +9% |`;

export async function seedWorkboard(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  const handbook = await createPost(context, actors.olivia, {
    title: 'Office handbook',
    body: HANDBOOK_BODY,
    fileIds: [],
  });
  await pinPost(context, actors.jiwon, handbook.id, true);
  await createPost(context, actors.seoyeon, {
    title: '신제품 시음회 안내',
    body: '이번 주 **금요일(오후 3시)**에 3층 라운지에서 봄 블렌드 시음회를 엽니다. 누구나 오세요!',
    fileIds: [],
  });
  const sales = await createPost(context, actors.quang, {
    title: 'Last quarter in numbers',
    body: SALES_BODY,
    fileIds: [],
  });
  await createComment(context, actors.sari, sales.id, 'The next shipment to Jakarta leaves on Monday.');
  await createComment(context, actors.ploy, sales.id, 'ขอบคุณทุกคนค่ะ 🎉');
}
