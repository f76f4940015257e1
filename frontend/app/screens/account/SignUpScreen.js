import { StyleSheet, View } from 'react-native';
import { Button, LinkButton, Text } from '../../../src/components';
import { useSignUp } from '../../../src/hooks/account/useSignUp';
import { Alternative } from './Alternative';
import { CodeStep } from './CodeStep';
import { EmailField, NameField, PasswordField, PhoneField, RoleField } from './fields';
import { HeadedForm } from './HeadedForm';
import { legalPages } from './legalPages';

const WAYS = {
  password: { label: 'Use email and password instead', icon: 'mail-outline' },
  phone: { label: 'Use my mobile number instead', icon: 'call-outline' },
  invite: { label: 'Use a code instead of a password', icon: 'keypad-outline' },
};

const headingFor = (way) => ({
  title: 'Create your account',
  text: way === 'invite' ? 'We’ll send a code to where your invite went.' : 'It’s free, and takes a minute.',
});

function Agreement() {
  const pages = legalPages();
  if (pages.length === 0) return null;
  return (
    <View>
      <Text variant="caption" center>
        By creating an account you agree to our
      </Text>
      <View style={styles.links}>
        {pages.map(({ title, role, onPress }) => (
          <LinkButton key={title} label={title} role={role} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

export function SignUpScreen({ route: { params }, navigation }) {
  const { form, step, way, otherWay, switchWay } = useSignUp(params);
  if (step) return <CodeStep {...step} />;

  return (
    <HeadedForm
      form={form}
      heading={headingFor(way)}
      submitLabel={way === 'password' ? 'Create account' : 'Send me a code'}
    >
      {!params?.inviteCode && <RoleField form={form} />}
      <NameField form={form} next={{ password: 'email', phone: 'phone' }[way]} />
      {way === 'phone' && <PhoneField form={form} />}
      {way === 'password' && (
        <>
          <EmailField form={form} next="password" />
          <PasswordField form={form} isNew />
        </>
      )}
      <Button kind="outline" {...WAYS[otherWay]} onPress={switchWay} />
      <Alternative question="Have an account?" label="Sign in" onPress={() => navigation.popTo('SignIn')} />
      <Agreement />
    </HeadedForm>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16, marginTop: -8 },
});
