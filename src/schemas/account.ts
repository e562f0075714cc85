import { z } from 'zod';
import { LIMITS } from '../utils/limits';
import { createTextSchema } from './text';

const HANDLE_LENGTH_MESSAGE = `A handle has ${LIMITS.handleMinLength} to ${LIMITS.handleMaxLength} characters.`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .pipe(z.email('That doesn’t look like an e-mail address.'));

/** Also accepts a pasted message that ends with " @handle". */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^(.* )?@/, ''))
  .regex(/^[a-z0-9_]*$/, 'A handle has only the letters a–z, numbers and underscores.')
  .min(LIMITS.handleMinLength, HANDLE_LENGTH_MESSAGE)
  .max(LIMITS.handleMaxLength, HANDLE_LENGTH_MESSAGE);

export const displayNameSchema = createTextSchema('name', LIMITS.displayNameLength).min(
  1,
  'Enter your name.'
);

export const profileSchema = z.object({ displayName: displayNameSchema, handle: handleSchema });

export const householdNameSchema = createTextSchema('name', LIMITS.householdNameLength).min(
  1,
  'Give your household a name.'
);

/** Also accepts a pasted invitation, in which the code follows the word "code". */
export const inviteCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite((code) => code.replace(/^.* CODE /, '').replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`),
    `An invite code has ${LIMITS.inviteCodeLength} letters and numbers.`
  );
