import dayjs from 'dayjs';
import { dateSchema, timeOfDaySchema } from '@/contract/fields';
import { type TodoFields, todoFieldsSchema } from '@/contract/todos';
import * as z from '@/tree-shaken/zod';

const DEFAULT_DUE_TIME = '17:00';

/** The due date and time are in the device's time zone. */
export const todoFormSchema = z.object({
  title: todoFieldsSchema.shape.title,
  dueDate: dateSchema.nullable(),
  dueTime: timeOfDaySchema,
});
export type TodoForm = z.infer<typeof todoFormSchema>;

export function convertToForm({ title, dueAt }: TodoFields): TodoForm {
  if (!dueAt) return { title, dueDate: null, dueTime: DEFAULT_DUE_TIME };
  return { title, dueDate: dayjs(dueAt).format('YYYY-MM-DD'), dueTime: dayjs(dueAt).format('HH:mm') };
}

export function convertToFields({ title, dueDate, dueTime }: TodoForm): TodoFields {
  return { title, dueAt: dueDate && dayjs(`${dueDate}T${dueTime}`).toISOString() };
}
