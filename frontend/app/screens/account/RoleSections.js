import { RadioRow, Row, RowCard, Section } from '../../../src/components';
import { useRoles } from '../../../src/hooks/account/useRoles';
import { LinkRow } from './LinkRow';
import { ROLES } from './roles';

export function RoleSections() {
  const { held, inView, view, addLandlord, adding } = useRoles();
  return (
    <>
      {held.length > 1 && (
        <Section label="Use Doorsill as">
          <RowCard role="radiogroup" aria-label="Use Doorsill as">
            {Object.entries(ROLES).map(([role, look]) => (
              <RadioRow key={role} {...look} chosen={role === inView} onPress={() => view(role)} />
            ))}
          </RowCard>
        </Section>
      )}
      <Section label="Renting">
        <RowCard>
          <LinkRow
            to="JoinLease"
            icon="enter-outline"
            title="Join a lease"
            detail="Enter the code from a landlord’s invite"
          />
          {!held.includes('landlord') && (
            <Row {...ROLES.landlord} title="Become a landlord" disabled={adding} onPress={addLandlord} />
          )}
        </RowCard>
      </Section>
    </>
  );
}
