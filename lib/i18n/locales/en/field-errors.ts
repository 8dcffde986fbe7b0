import type { FieldErrorCode } from '@/contract/field-errors';

export const fieldErrors = {
  required: 'This is required.',
  invalid: 'This isn’t valid.',
  too_long: 'This is too long.',
  too_many: 'There are too many items.',
  out_of_range: 'This is outside the allowed range.',
  invalid_character: 'This contains a character that can’t be used.',
  invalid_id: 'Choose an item from the list.',
  invalid_email: 'Enter an e-mail address such as name@company.com.',
  invalid_phone: 'Enter a valid phone number.',
  invalid_url: 'Enter a web address such as https://example.com.',
  invalid_date: 'Enter a valid date.',
  invalid_time: 'Enter a time such as 09:00.',
  invalid_instant: 'Enter a valid date and time.',
  invalid_time_zone: 'Choose a time zone such as Asia/Seoul.',
  invalid_code_format: 'Enter the six digits from the e-mail.',
} satisfies Record<FieldErrorCode, string>;
