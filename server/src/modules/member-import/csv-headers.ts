import type { ImportColumn } from '@/contract/member-import';

/** `leadingFamilyName` is a family name that precedes the given name in Latin script, as in Vietnamese. */
export type CsvColumn = ImportColumn | 'givenName' | 'familyName' | 'leadingFamilyName';

/** `ambiguousName` means the given name beside a family name column, and otherwise the whole name. */
type HeaderType = CsvColumn | 'ambiguousName';

/** Comma-separated spellings of each header, in the app's eight languages. */
const SPELLINGS_BY_HEADER_TYPE: Record<HeaderType, string> = {
  email: `email, email address, mail, mail address, work email, company email, business email, 이메일, 이메일 주소,
    메일, メール, メールアドレス, Eメール, 邮箱, 电子邮箱, 电子邮件, địa chỉ email, thư điện tử, alamat email, surel,
    อีเมล, correo, correo electrónico`,
  name: `full name, display name, employee name, member name, 성명, 氏名, 姓名, họ tên, họ và tên, nama lengkap,
    ชื่อ-นามสกุล, nombre completo`,
  ambiguousName: 'name, 이름, 名前, tên, nama, ชื่อ, nombre',
  givenName: 'first name, given name, forename, 名, nama depan, ชื่อจริง, nombres',
  familyName: 'last name, family name, surname, 성, 姓, 姓氏, nama belakang, นามสกุล, apellido, apellidos',
  leadingFamilyName: 'họ, họ đệm, họ lót, họ và tên đệm',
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

const HEADER_TYPE_BY_KEY = new Map(
  Object.entries(SPELLINGS_BY_HEADER_TYPE).flatMap(([headerType, spellings]) =>
    spellings.split(',').map((spelling) => [getHeaderKey(spelling), headerType as HeaderType] as const),
  ),
);

/** Returns the column of each header in `headers`, or `undefined` for an unknown one. */
export function findColumns(headers: string[]): (CsvColumn | undefined)[] {
  const headerTypes = headers.map((header) => HEADER_TYPE_BY_KEY.get(getHeaderKey(header)));
  const hasFamilyName = headerTypes.includes('familyName') || headerTypes.includes('leadingFamilyName');
  const ambiguousNameColumn = hasFamilyName && !headerTypes.includes('givenName') ? 'givenName' : 'name';
  return headerTypes.map((headerType) => (headerType === 'ambiguousName' ? ambiguousNameColumn : headerType));
}

export function isHeaderRecord(cells: string[]): boolean {
  const columns = findColumns(cells);
  return columns.includes('email') && (columns.includes('name') || columns.includes('givenName'));
}
