import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../src/components';

/** A row that opens the screen named `to`. */
export function LinkRow({ to, ...row }) {
  const { navigate } = useNavigation();
  return <Row onPress={to && (() => navigate(to))} {...row} />;
}
