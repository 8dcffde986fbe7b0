import fc from 'fast-check';
import { expect, test } from 'vitest';
import { todoFieldsSchema } from '@/contract/todos';
import { createTodoTitle } from '@/features/todos/todo-title';

test('a family emoji across character 200 is cut off whole', () => {
  const prefix = 'a'.repeat(197);
  expect(createTodoTitle(`${prefix}👨‍👩‍👧‍👦 rest`)).toBe(prefix);
});

test('line breaks become spaces', () => {
  expect(createTodoTitle(' Send\n\nthe\tquote ')).toBe('Send the quote');
});

test('any message gives a title that the server accepts', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
    expect(todoFieldsSchema.safeParse({ title: createTodoTitle(`a ${text}`) }).error).toBeUndefined();
  });
  fc.assert(property, { seed: 3 });
});
