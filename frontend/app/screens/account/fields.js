import { SHORTEST_PASSWORD } from '@doorsill/domain/schemas/account.js';
import { useState } from 'react';
import { IconButton } from '../../../src/components';
import { FormField, TileField } from '../../../src/components/form';
import { useFieldStyles } from '../../../src/components/form/FieldFrame';
import { ROLES } from './roles';

/** The keyboard's return key moves to the field named `next`, or sends the form from its last field. */
export function ChainedField({ form, next, ...field }) {
  const onReturn = next
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) }
    : { enterKeyHint: 'go', onSubmitEditing: () => form.submit() };
  return <FormField form={form} autoCapitalize="none" autoCorrect={false} {...onReturn} {...field} />;
}

export const NameField = (props) => (
  <ChainedField
    name="displayName"
    label="Your name"
    icon="person-outline"
    hint="Others see this name, never your email or phone."
    autoCapitalize="words"
    autoComplete="name"
    {...props}
  />
);

export const EmailField = (props) => (
  <ChainedField
    name="email"
    label="Email"
    icon="mail-outline"
    inputMode="email"
    autoComplete="email"
    {...props}
  />
);

export const PhoneField = (props) => (
  <ChainedField
    name="phone"
    label="Mobile number"
    icon="call-outline"
    hint="We’ll text you a code. Outside the US, start with + and the country code."
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);

/** With `isNew` it states the rule, and a password manager offers to make one up. */
export function PasswordField({ isNew, label = 'Password', ...props }) {
  const styles = useFieldStyles();
  const [shown, setShown] = useState(false);
  return (
    <ChainedField
      name="password"
      label={label}
      icon="lock-closed-outline"
      hint={isNew && `At least ${SHORTEST_PASSWORD} characters.`}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          label={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="soft"
          style={styles.endButton}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { title, icon }]) => ({ value, label: title, icon }));

export const RoleField = ({ form }) => (
  <FormField form={form} name="role" as={TileField} label="I’m a" options={ROLE_OPTIONS} columns={2} />
);
