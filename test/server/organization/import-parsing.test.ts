import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memberImportEndpoints } from '@/contract/member-import';
import { readCsvTable } from '@/server/src/modules/member-import/csv-table';
import { validateRows } from '@/server/src/modules/member-import/import-rows';

const HEADER = 'email,name,department,phone';
const ROW = 'mai@example.com,Nguyễn Mai,Sales/Hanoi,+84 24-5550-0101';
const EXPECTED_VALUES = {
  email: 'mai@example.com',
  name: 'Nguyễn Mai',
  department: ['Sales', 'Hanoi'],
  phone: '+84 24-5550-0101',
};

function parseCsv(text) {
  const table = readCsvTable(Buffer.from(text));
  const { rows, errors } = validateRows(table.rows);
  return { values: rows.map(({ values }) => values), errors: [...table.errors, ...errors] };
}

test.each([
  ["Excel's sep= line", `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['a title above the header', `Staff list, March\n\n${HEADER}\n${ROW}`],
  ['empty rows', `${HEADER}\n\n,,,\n${ROW}\n , , , \n`],
  ['a row of dashes', `${HEADER}\n-----,-----\n${ROW}`],
  ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
  ['a repeated row', `${HEADER}\n${ROW}\n${ROW}`],
  ['a delimiter after every row', `${HEADER}\n${ROW},`],
  ['other header spellings', `E-Mail (work),FULL_NAME,Dept.,Mobile Phone *\n${ROW}`],
  ['Korean headers', `이메일,성명,부서,전화번호\n${ROW}`],
  ['Vietnamese headers', `Email,Họ và tên,Phòng ban,SỐ ĐIỆN THOẠI\n${ROW}`],
  ['spaces around quoted cells', `${HEADER}\n"${ROW.replaceAll(',', '" , "')}" `],
  ['non-breaking and zero-width spaces', `${HEADER}\n\u200B${ROW.replaceAll(' ', '\u00A0')}`],
  ['decomposed accents', `${HEADER}\n${ROW.normalize('NFD')}`],
  ['">" between departments', `${HEADER}\n${ROW.replace('/', ' > ')}`],
  ['an apostrophe before the phone number', `${HEADER}\n${ROW.replace('+', "'+")}`],
  ['N/A for an empty cell', `${HEADER},title\n${ROW},N/A`],
])('a file with %s gives the values of the clean file', (_description, text) => {
  expect(parseCsv(text)).toEqual({ values: [EXPECTED_VALUES], errors: [] });
});

test.each([
  ['Last Name,First Name', 'Smith,Jane', 'Jane Smith'],
  ['first_name,last_name', '민호,최', '최민호'],
  ['First name,Last name', 'Suharto,-', 'Suharto'],
  ['성,이름', '이,이슬', '이이슬'],
  ['姓,名', '佐々木,ゆう子', '佐々木ゆう子'],
  ['Họ đệm,Tên', 'Nguyễn Thị,Mai', 'Nguyễn Thị Mai'],
  ['Nombre,Apellidos', 'Sofía,Ruiz Gil', 'Sofía Ruiz Gil'],
  ['ชื่อ,นามสกุล', 'สมชาย,ใจดี', 'สมชาย ใจดี'],
  ['Name,First name,Last name', 'Bob Smith,Robert,Smith', 'Bob Smith'],
])('the columns %s with the cells %s give the name %s', (header, cells, name) => {
  expect(parseCsv(`email,${header}\nmai@example.com,${cells}`).values).toEqual([
    { email: 'mai@example.com', name },
  ]);
});

test('a time zone is read in any letter case', () => {
  const { values } = parseCsv('email,name,timezone\nmai@example.com,Mai,asia/ho chi minh');
  expect(values).toMatchObject([{ timeZone: 'Asia/Ho_Chi_Minh' }]);
});

test.each([
  ['too_many_cells', 'kim@example.com,Kim,Sales, Export,'],
  ['unclosed_quote', 'kim@example.com,"Kim,Sales,'],
  ['required', 'kim@example.com,,Sales,'],
  ['invalid_phone', 'kim@example.com,Kim,Sales,8.21E+11'],
  ['duplicate_email', 'MAI@example.com,Another Mai,Sales,'],
  ['department_too_deep', `kim@example.com,Kim,${'Team/'.repeat(11)},`],
])('%s is reported with the spreadsheet row number', (code, invalidRow) => {
  expect(parseCsv(`Staff\n${HEADER}\n\n${ROW}\n${invalidRow}`).errors).toMatchObject([{ row: 5, code }]);
});

test('a cell that breaks two rules is reported once', () => {
  const { errors } = parseCsv(`email,name,time zone\nkim@example.com,Kim,${'x'.repeat(65)}`);

  expect(errors).toMatchObject([{ column: 'timeZone', code: 'too_long' }]);
});

test('two columns for one field are reported instead of guessed', () => {
  expect(parseCsv(`${HEADER},mobile\n${ROW},010-5550-0101`)).toEqual({
    values: [],
    errors: [{ row: 1, code: 'duplicate_column', column: 'phone' }],
  });
});

test('unknown columns are listed as ignored', () => {
  expect(readCsvTable(Buffer.from(`${HEADER},Hire date\n${ROW},2020`)).ignoredColumns).toEqual(['Hire date']);
});

test.each(['', ROW])('the file %j is refused for its missing header', (text) => {
  expect(() => parseCsv(text)).toThrow(expect.objectContaining({ code: 'csv_header_missing' }));
});

test('values survive any delimiter, line ending, quoting and column order', () => {
  const columnsArbitrary = fc.shuffledSubarray(['email', 'name', 'title'], { minLength: 3 });
  const textArbitrary = fc.stringMatching(/^[A-Z가-힣][a-z,;|"']{0,8}( [a-z]{1,4})?$/);
  const optionsArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    bom: fc.boolean(),
  });
  fc.assert(
    fc.property(
      columnsArbitrary,
      textArbitrary,
      textArbitrary,
      optionsArbitrary,
      (columns, name, title, options) => {
        const values = [{ email: 'mai@example.com', name, title }];
        expect(parseCsv(stringify(values, { ...options, columns, header: true }))).toEqual({
          values,
          errors: [],
        });
      },
    ),
    { seed: 1 },
  );
});

test('any text below the header gives only errors that the contract lists', () => {
  const unitArbitrary = fc.constantFrom(',', '"', '\n', ' ', '/', '\0', 'a', '1', 'a@example.com');
  const errorsSchema = memberImportEndpoints.importMembers.response.shape.errors;
  fc.assert(
    fc.property(fc.string({ unit: unitArbitrary, maxLength: 20 }), (text) => {
      expect(errorsSchema.safeParse(parseCsv(`${HEADER}\n${text}`).errors).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
