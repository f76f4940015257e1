import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { requiredText } from './fields.js';

export const role = z.enum(['tenant', 'landlord'], { message: 'Choose tenant or landlord.' });

export const displayName = requiredText(LIMITS.name, 'Enter your name.');

export const createAccountInput = z.object({ displayName, role });
