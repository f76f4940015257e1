import { Refusal } from '@doorsill/domain/refusal.js';

export function validateInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const { issues } = result.error;
  const fields = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= issue.message;
  throw new Refusal('invalid', issues[0].message, { fields });
}
