import { useState } from 'react';
import { Modal, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from '../../../frontend/src/components/AboveKeyboard';
import { useCloseWithScreen } from '../../../frontend/src/hooks/useCloseWithScreen';
import { FORMS } from './forms.js';
import { look, SheetButton } from './look.js';
import { SheetForm } from './SheetForm.js';

const useSheet = create(() => ({ request: null }));

export function presentSheet(details) {
  useSheet.getState().request?.finish(null);
  return new Promise((resolve) => {
    const request = {
      ...details,
      finish(result) {
        if (useSheet.getState().request === request) useSheet.setState({ request: null });
        resolve(result);
      },
    };
    useSheet.setState({ request });
  });
}

function OpenSheet({ request }) {
  const insets = useSafeAreaInsets();
  const [formName, setFormName] = useState(request.form);
  const form = FORMS[formName];
  const close = () => request.finish(null);
  useCloseWithScreen(true, close);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Test processor"
      onRequestClose={close}
    >
      <AboveKeyboard style={[look.scrim, { paddingTop: insets.top + 24 }]}>
        <View style={look.sheet}>
          <View style={look.bar}>
            <Text style={look.brand}>Test processor · secure sheet</Text>
            <SheetButton label="Close" onPress={close} />
          </View>
          <Text style={look.ribbon}>TEST SHEET. No money moves. Don’t enter real numbers.</Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[look.body, { paddingBottom: insets.bottom + 16 }]}
          >
            <Text role="heading" aria-level={2} style={look.title}>
              {form.title}
            </Text>
            {form.tabs && (
              <View role="radiogroup" aria-label="Kind of method" style={look.row}>
                {Object.entries(form.tabs).map(([name, label]) => (
                  <SheetButton
                    key={name}
                    role="radio"
                    aria-checked={name === formName}
                    quiet={name !== formName}
                    label={label}
                    style={look.grows}
                    onPress={() => setFormName(name)}
                  />
                ))}
              </View>
            )}
            <SheetForm key={formName} form={form} request={request} onDone={request.finish} />
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

export function ProcessorSheet() {
  const { request } = useSheet();
  return request && <OpenSheet key={request.clientSecret} request={request} />;
}
