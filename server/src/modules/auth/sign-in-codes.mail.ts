import { SIGN_IN_CODE_TTL_MINUTES as TTL_MINUTES } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import type { MailContent } from '../../mail/mailer';

export const SIGN_IN_MAIL_TEMPLATES: Record<Language, (code: string) => MailContent> = {
  en: (code) => ({
    subject: 'Your Madang sign-in code',
    text: `Your sign-in code is:\n\n${code}\n\nIt works once, for ${TTL_MINUTES} minutes.\nIf you did not ask for it, you can ignore this e-mail.\n`,
  }),
  ko: (code) => ({
    subject: 'Madang 로그인 코드',
    text: `로그인 코드입니다.\n\n${code}\n\n${TTL_MINUTES}분 동안 한 번만 사용할 수 있습니다.\n요청하지 않으셨다면 이 메일을 무시하셔도 됩니다.\n`,
  }),
  ja: (code) => ({
    subject: 'Madangのログインコード',
    text: `ログインコードは次のとおりです。\n\n${code}\n\n${TTL_MINUTES}分間、1回だけ使用できます。\nお心当たりがない場合は、このメールを無視してください。\n`,
  }),
  zh: (code) => ({
    subject: '你的 Madang 登录验证码',
    text: `你的登录验证码是：\n\n${code}\n\n验证码在 ${TTL_MINUTES} 分钟内有效，且只能使用一次。\n如果不是你本人操作，请忽略此邮件。\n`,
  }),
  vi: (code) => ({
    subject: 'Mã đăng nhập Madang của bạn',
    text: `Mã đăng nhập của bạn là:\n\n${code}\n\nMã chỉ dùng được một lần, trong ${TTL_MINUTES} phút.\nNếu bạn không yêu cầu mã, hãy bỏ qua email này.\n`,
  }),
  id: (code) => ({
    subject: 'Kode masuk Madang Anda',
    text: `Kode masuk Anda:\n\n${code}\n\nKode ini berlaku satu kali, selama ${TTL_MINUTES} menit.\nJika Anda tidak memintanya, abaikan email ini.\n`,
  }),
  th: (code) => ({
    subject: 'รหัสเข้าสู่ระบบ Madang ของคุณ',
    text: `รหัสเข้าสู่ระบบของคุณคือ\n\n${code}\n\nรหัสนี้ใช้ได้ครั้งเดียวภายใน ${TTL_MINUTES} นาที\nหากคุณไม่ได้ขอรหัส ไม่ต้องดำเนินการใด ๆ กับอีเมลนี้\n`,
  }),
  es: (code) => ({
    subject: 'Tu código de acceso a Madang',
    text: `Tu código de acceso es:\n\n${code}\n\nSirve una sola vez, durante ${TTL_MINUTES} minutos.\nSi no lo has pedido, puedes ignorar este correo.\n`,
  }),
};
