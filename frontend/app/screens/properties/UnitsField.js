import { readUnitLabels } from '@doorsill/domain/properties/unitLabels.js';
import { counted } from '@doorsill/domain/words.js';
import { TextField } from '../../../src/components/form';

function previewOf(text) {
  const { labels = [], problem } = readUnitLabels(text);
  if (labels.length === 0) return problem ?? 'Type one unit, a list with commas, or a range.';
  const shown = labels.length > 6 ? `${labels.slice(0, 4).join(', ')} … ${labels.at(-1)}` : labels.join(', ');
  return `${counted(labels.length, 'unit')}: ${shown}`;
}

export function UnitsField(field) {
  return (
    <TextField
      label="Units"
      placeholder="2B, Garage, 1–40"
      hint={previewOf(field.value)}
      autoCapitalize="words"
      autoCorrect={false}
      {...field}
    />
  );
}
