import {z} from 'zod';

import {CommandError, e164Schema, emailSchema, nameSchema} from '@domain';

import {getErrorMessage, getValidationMessage} from '.';

describe('getErrorMessage', () => {
  it('interpolates the params of a command error', () => {
    const error = new CommandError('dailyCallLimitReached', 'callCount 2000', {limit: 2000});

    expect(getErrorMessage(error)).toBe('You’ve reached your plan’s limit of 2,000 calls a day.');
  });

  it.each([new Error('ECONNRESET'), {code: 'auth/internal-error'}, null])(
    'hides the technical text of %p',
    error => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );
});

describe('getValidationMessage', () => {
  const catalogKeySchema = z
    .number()
    .refine(() => false, {error: 'validation.maxDays', params: {count: 366}});

  it.each<[unknown, string, z.ZodType]>([
    ['  ', 'Fill this in.', nameSchema],
    [null, 'Fill this in.', nameSchema],
    ['maya@', 'Enter an email address like name@company.com.', emailSchema],
    ['abcd', 'Use at most 3 characters.', z.string().max(3)],
    [4, 'Enter 5 or more.', z.number().min(5)],
    [1.5, 'Enter a whole number.', z.int()],
    [[], 'Choose at least one.', z.array(z.string()).min(1)],
    ['123', 'Enter a valid phone number with its country code.', e164Schema],
    [400, 'Pick at most 366 days.', catalogKeySchema],
  ])('rejects %p with "%s"', (input, expected, schema) => {
    const {error} = schema.safeParse(input, {reportInput: true});

    expect(error?.issues.map(getValidationMessage)).toEqual([expected]);
  });
});
