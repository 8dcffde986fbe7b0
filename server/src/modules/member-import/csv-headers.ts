import { IMPORT_COLUMNS, type ImportColumn } from '@/contract/member-import';

/** Comma-separated header spellings for each column, in the app's eight languages. */
const SPELLINGS_BY_COLUMN: Record<ImportColumn, string> = {
  email: `email, email address, mail, mail address, work email, company email, business email, 이메일, 이메일 주소,
    메일, メール, メールアドレス, Eメール, 邮箱, 电子邮箱, 电子邮件, địa chỉ email, thư điện tử, alamat email, surel,
    อีเมล, correo, correo electrónico`,
  name: `name, full name, display name, employee name, member name, 이름, 성명, 氏名, 名前, 姓名, tên, họ tên,
    họ và tên, nama, nama lengkap, ชื่อ, ชื่อ-นามสกุล, nombre, nombre completo`,
  title: `title, job title, position, designation, 직함, 직책, 직위, 직급, 役職, 职位, 职务, chức danh, chức vụ, jabatan,
    ตำแหน่ง, cargo, puesto`,
  department: `department, department name, department path, dept, 부서, 부서명, 소속, 部署, 部署名, 所属, 部門, 部门,
    phòng ban, bộ phận, departemen, แผนก, departamento`,
  phone: `phone, phone number, phone no, work phone, telephone, tel, mobile, mobile phone, mobile number, cell phone,
    전화, 전화번호, 휴대폰, 연락처, 電話, 電話番号, 携帯電話, 电话, 电话号码, 手机, 手机号, điện thoại, số điện thoại, telepon,
    nomor telepon, โทรศัพท์, เบอร์โทรศัพท์, teléfono, móvil`,
  timeZone: 'time zone, tz, 시간대, タイムゾーン, 时区, múi giờ, zona waktu, เขตเวลา, zona horaria',
};

/** Ignores letter case, width, accents, punctuation and a note in brackets, as in `E-Mail (work)`. */
function getHeaderKey(header: string): string {
  const [label = ''] = header.normalize('NFKD').split(/[([]/);
  return label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const COLUMN_BY_HEADER_KEY = new Map(
  IMPORT_COLUMNS.flatMap((column) =>
    SPELLINGS_BY_COLUMN[column].split(',').map((spelling) => [getHeaderKey(spelling), column] as const),
  ),
);

export function findColumn(header: string): ImportColumn | undefined {
  return COLUMN_BY_HEADER_KEY.get(getHeaderKey(header));
}

export function isHeaderRecord(cells: string[]): boolean {
  const columns = cells.map(findColumn);
  return columns.includes('email') && columns.includes('name');
}
