import { Row, RowCard, SwitchRow } from '../../../src/components';
import { METHOD_KINDS } from '../../../src/config/methodKinds';
import { describeMethod, useMethodPicker, useTurnOff } from '../../../src/hooks/autopay/useAutopayControls';
import { AutopayAmount } from './AutopayAmount';

const NO_METHOD = { icon: 'add', title: 'Choose how to pay', detail: 'A bank account or a card' };

/** The switch shows what the server holds, so that nobody leaves believing that an unsaved autopay is on. */
export function AutopaySwitch({ form, onTurnOn }) {
  const { method, isOn, online, busy } = form;
  const [turnOff, turningOff] = useTurnOff(form);
  const [pickMethod] = useMethodPicker(form);
  const turnOn = method ? onTurnOn : pickMethod;
  const methodRow = method
    ? { icon: METHOD_KINDS[method.kind].icon, title: method.label, detail: describeMethod(method, form) }
    : NO_METHOD;

  return (
    <RowCard>
      <SwitchRow
        icon="repeat"
        title="Pay rent automatically"
        detail="Stop or skip at any time"
        value={isOn}
        disabled={!online || busy || turningOff}
        onChange={(on) => (on ? turnOn() : turnOff())}
      />
      <Row {...methodRow} disabled={!online || busy} onPress={pickMethod} />
      {(form.lease.tenantIds.length > 1 || Boolean(form.autopay?.shareCents)) && (
        <AutopayAmount form={form} />
      )}
    </RowCard>
  );
}
