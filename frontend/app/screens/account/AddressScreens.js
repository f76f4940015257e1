import { useAddressForm } from '../../../src/hooks/account/useProfileForms';
import { useProfile } from '../../../src/hooks/useSession';
import { CodeStep } from './CodeStep';
import { EmailField, PhoneField } from './fields';
import { HeadedForm } from './HeadedForm';

function AddressForm({ field, Field, ...words }) {
  const { form, step } = useAddressForm(field);
  if (step) return <CodeStep {...step} />;
  return (
    <HeadedForm form={form} submitLabel="Send me a code" {...words}>
      <Field form={form} />
    </HeadedForm>
  );
}

export function PhoneScreen() {
  const heading = {
    icon: 'call-outline',
    title: useProfile().phone ? 'Change your number' : 'Add your number',
    text: 'For reminders, payment alerts and codes by text. Nobody else on your lease sees it.',
  };
  return <AddressForm field="phone" Field={PhoneField} title="Mobile number" heading={heading} />;
}

const EMAIL_HEADING = {
  icon: 'mail-outline',
  title: 'Add your email',
  text: 'For receipts, and a way back in if you lose your phone. Nobody else on your lease sees it.',
};

export const EmailScreen = () => (
  <AddressForm field="email" Field={EmailField} title="Email" heading={EMAIL_HEADING} />
);
