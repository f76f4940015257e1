import { LIMITS } from '@doorsill/domain/limits.js';
import { counted } from '@doorsill/domain/words.js';
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { Chip, LinkButton, MoneyBlock, Row, RowCard, Spread, Text } from '../../../src/components';
import { SETTINGS } from '../../../src/config/settings';

const LEGAL_LINKS = [
  { label: 'Terms of use', url: SETTINGS.termsUrl },
  { label: 'Privacy policy', url: SETTINGS.privacyUrl },
].filter(({ url }) => url);

export function PlanOffer({ offer: { title, priceText, period, propertyLimit }, plan }) {
  return (
    <>
      <MoneyBlock>
        <Spread>
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
          {plan.active && <Chip label="Your plan" tone="good" icon="checkmark-circle" />}
        </Spread>
        <Text variant="balance" figures>
          {priceText}
          <Text variant="strong" tone="soft">
            {' '}
            a {period}
          </Text>
        </Text>
        <Text variant="caption">One price, however many units you rent out.</Text>
      </MoneyBlock>
      <RowCard>
        <Row
          icon="business-outline"
          title={`Up to ${propertyLimit} properties`}
          detail={`You have ${counted(plan.propertyCount, 'property', 'properties')}. The first ${LIMITS.freeProperties} are always free.`}
        />
        <Row
          icon="cash-outline"
          tone="good"
          title="You keep the full rent"
          detail="Tenants pay the processing fee."
        />
        <Row
          icon="shield-checkmark-outline"
          tone="underWay"
          title="Rent never stops"
          detail="If the plan ends, your properties and leases carry on."
        />
      </RowCard>
      <Text variant="caption">
        Your store account is charged {priceText} when you subscribe, and once a {period} from that day. The
        plan renews by itself unless you cancel it in the store at least 24 hours before the {period} is up.
      </Text>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ label, url }) => (
          <LinkButton key={label} role="link" label={label} onPress={() => openURL(url)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginTop: -8 },
});
