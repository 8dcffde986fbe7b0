import type { Language } from '@/contract/languages';
import type { MailContent } from '../../mail/mailer';

type InviteMailValues = {
  memberName: string;
  inviterName: string;
  workspaceName: string;
  webUrl: string;
  appUrl: string;
};

export const INVITE_MAIL_TEMPLATES: Record<Language, (values: InviteMailValues) => MailContent> = {
  en: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} invited you to ${workspaceName} on Madang`,
    text: `Hello ${memberName},\n\n${inviterName} invited you to ${workspaceName} on Madang. Sign in with this e-mail address to join.\n\nIn your browser:\n${webUrl}\n\nIn the phone app:\n${appUrl}\n`,
  }),
  ko: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName}님이 Madang의 ${workspaceName} 워크스페이스에 초대했습니다`,
    text: `${memberName}님, 안녕하세요.\n\n${inviterName}님이 Madang의 ${workspaceName} 워크스페이스에 초대했습니다. 이 이메일 주소로 로그인하면 참여할 수 있습니다.\n\n브라우저에서 열기:\n${webUrl}\n\n휴대폰 앱에서 열기:\n${appUrl}\n`,
  }),
  ja: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName}さんからMadangの「${workspaceName}」への招待が届きました`,
    text: `${memberName} 様\n\n${inviterName}さんからMadangの「${workspaceName}」に招待されました。このメールアドレスでログインすると参加できます。\n\nブラウザで開く:\n${webUrl}\n\nスマートフォンアプリで開く:\n${appUrl}\n`,
  }),
  zh: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} 邀请你加入 Madang 上的“${workspaceName}”`,
    text: `${memberName}，你好：\n\n${inviterName} 邀请你加入 Madang 上的“${workspaceName}”。使用此邮箱登录即可加入。\n\n在浏览器中打开：\n${webUrl}\n\n在手机应用中打开：\n${appUrl}\n`,
  }),
  vi: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} đã mời bạn tham gia ${workspaceName} trên Madang`,
    text: `Chào ${memberName},\n\n${inviterName} đã mời bạn tham gia ${workspaceName} trên Madang. Hãy đăng nhập bằng địa chỉ email này để tham gia.\n\nMở trong trình duyệt:\n${webUrl}\n\nMở trong ứng dụng điện thoại:\n${appUrl}\n`,
  }),
  id: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} mengundang Anda ke ${workspaceName} di Madang`,
    text: `Halo ${memberName},\n\n${inviterName} mengundang Anda ke ${workspaceName} di Madang. Masuk dengan alamat email ini untuk bergabung.\n\nDi browser:\n${webUrl}\n\nDi aplikasi ponsel:\n${appUrl}\n`,
  }),
  th: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} เชิญคุณเข้าร่วม ${workspaceName} บน Madang`,
    text: `สวัสดีคุณ ${memberName}\n\n${inviterName} เชิญคุณเข้าร่วม ${workspaceName} บน Madang เข้าสู่ระบบด้วยอีเมลนี้เพื่อเข้าร่วม\n\nเปิดในเบราว์เซอร์:\n${webUrl}\n\nเปิดในแอปโทรศัพท์:\n${appUrl}\n`,
  }),
  es: ({ memberName, inviterName, workspaceName, webUrl, appUrl }) => ({
    subject: `${inviterName} te ha invitado a ${workspaceName} en Madang`,
    text: `Hola, ${memberName}:\n\n${inviterName} te ha invitado a ${workspaceName} en Madang. Inicia sesión con esta dirección de correo para unirte.\n\nEn el navegador:\n${webUrl}\n\nEn la aplicación del teléfono:\n${appUrl}\n`,
  }),
};
