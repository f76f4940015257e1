import { useNameForm } from '../../../src/hooks/account/useProfileForms';
import { NameField } from './fields';
import { HeadedForm } from './HeadedForm';

const HEADING = {
  icon: 'person-outline',
  title: 'What should we call you?',
  text: 'Your name changes on your leases, messages and repair requests too.',
};

export function NameScreen() {
  const form = useNameForm();
  return (
    <HeadedForm form={form} title="Name" heading={HEADING} submitLabel="Save name">
      <NameField form={form} />
    </HeadedForm>
  );
}
