import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../src/components';

export function ForgotLink() {
  const { navigate } = useNavigation();
  return (
    <LinkButton label="Forgot password?" style={styles.link} onPress={() => navigate('ForgotPassword')} />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginVertical: -10 } });
