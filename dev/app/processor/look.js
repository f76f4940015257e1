// The processor's own look. It shares nothing with Doorsill's theme, so that nobody takes it for our screen.
import { Pressable, StyleSheet, Text } from 'react-native';

export const INK = { text: '#1F1633', soft: '#5E5673', accent: '#5B21B6', bad: '#B3123C', paper: '#FFFFFF' };

export function SheetButton({ label, quiet, style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        look.button,
        quiet && look.quiet,
        (pressed || props.disabled) && look.dim,
        style,
      ]}
      {...props}
    >
      <Text style={[look.buttonLabel, quiet && look.quietLabel]}>{label}</Text>
    </Pressable>
  );
}

export const look = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(18, 10, 36, 0.7)',
  },
  sheet: { width: '100%', maxWidth: 520, flexShrink: 1, backgroundColor: INK.paper },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16, backgroundColor: INK.accent },
  brand: { flex: 1, fontSize: 15, fontWeight: '600', color: INK.paper },
  ribbon: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    fontSize: 12,
    color: INK.text,
    backgroundColor: '#FDE047',
  },
  body: { padding: 16, gap: 12 },
  title: { fontSize: 20, fontWeight: '600', color: INK.text },
  note: { fontSize: 13, lineHeight: 18, color: INK.soft },
  problem: { fontSize: 13, color: INK.bad },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grows: { flexGrow: 1, flexBasis: 110 },
  field: { flexBasis: '100%', gap: 4 },
  input: {
    minHeight: 46,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: '#8B83A0',
    fontSize: 16,
    color: INK.text,
  },
  invalid: { borderColor: INK.bad },
  button: { minHeight: 46, justifyContent: 'center', paddingHorizontal: 16, backgroundColor: INK.accent },
  buttonLabel: { fontSize: 15, fontWeight: '600', textAlign: 'center', color: INK.paper },
  quiet: { paddingHorizontal: 12, backgroundColor: '#F1ECFB' },
  quietLabel: { fontSize: 14, color: INK.accent },
  dim: { opacity: 0.6 },
});
