import { z } from 'zod/v3';

export const redeemInput = z.object({ receipt: z.string().min(1).max(100_000) });
