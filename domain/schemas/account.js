import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { emailAddress } from './contact.js';
import { requiredText } from './fields.js';

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 128;

export const role = z.enum(['tenant', 'landlord'], { message: 'Choose tenant or landlord.' });

export const displayName = requiredText(LIMITS.name, 'Enter your name.');

const knownPassword = z.string().min(1, 'Enter your password.');

const newPassword = z
  .string()
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`)
  .max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters.`);

export const createAccountInput = z.object({ displayName, role });

export const signInInput = z.object({ email: emailAddress, password: knownPassword });

export const signUpInput = createAccountInput.extend({ email: emailAddress, password: newPassword });
