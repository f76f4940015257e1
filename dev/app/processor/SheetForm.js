import { useState } from 'react';
import { Text, TextInput, View } from 'react-native';
import { INK, look, SheetButton } from './look.js';

const UNREACHABLE = 'The processor can’t be reached. Check your connection and try again.';

const Problem = ({ text }) =>
  Boolean(text) && (
    <Text role="alert" style={look.problem}>
      {text}
    </Text>
  );

function Field({ label, half, problem, ...input }) {
  return (
    <View style={[look.field, half && look.grows]}>
      <Text aria-hidden style={look.note}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={INK.soft}
        style={[look.input, Boolean(problem) && look.invalid]}
        {...input}
      />
      <Problem text={problem} />
    </View>
  );
}

export function SheetForm({ form: { fields = [], samples, note, buttons, send }, request, onDone }) {
  const [values, setValues] = useState({});
  const [problems, setProblems] = useState({});
  const [busy, setBusy] = useState(false);

  function fill(changes) {
    setValues((typed) => ({ ...typed, ...changes }));
    setProblems((shown) => Object.fromEntries(Object.entries(shown).filter(([name]) => !(name in changes))));
  }

  async function submit(button) {
    setBusy(true);
    try {
      onDone(await send(request, { ...values, ...button.values }));
    } catch (error) {
      setProblems(error.fields ?? { form: error instanceof TypeError ? UNREACHABLE : error.message });
      setBusy(false);
    }
  }

  return (
    <>
      {Boolean(note) && <Text style={look.note}>{note}</Text>}
      <View style={look.row}>
        {fields.map(({ name, ...field }) => (
          <Field
            key={name}
            {...field}
            value={values[name] ?? ''}
            problem={problems[name]}
            onChangeText={(text) => fill({ [name]: text })}
          />
        ))}
      </View>
      <Problem text={problems.form} />
      {buttons.map((button) => (
        <SheetButton
          key={button.label}
          label={button.label}
          quiet={button.quiet}
          disabled={busy}
          onPress={() => submit(button)}
        />
      ))}
      {samples && (
        <>
          <Text style={look.note}>Fill in test details:</Text>
          <View style={look.row}>
            {samples.map((sample) => (
              <SheetButton
                key={sample.title}
                quiet
                label={sample.title}
                onPress={() => fill(sample.values)}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}
