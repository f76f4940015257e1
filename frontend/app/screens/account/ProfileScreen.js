import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Chip, Screen, Text } from '../../../src/components';
import { useProfile } from '../../../src/hooks/useSession';
import { ROLES } from './roles';
import { RoleSections } from './RoleSections';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen({ navigation }) {
  const profile = useProfile();
  return (
    <Screen title="Profile">
      <Card style={styles.identity}>
        <Avatar name={profile.displayName} size={72} />
        <Text variant="title" center>
          {profile.displayName}
        </Text>
        <View style={styles.chips}>
          {profile.roles.map((role) => (
            <Chip key={role} label={ROLES[role].title} icon={ROLES[role].icon} />
          ))}
        </View>
      </Card>
      <RoleSections navigation={navigation} />
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
