import { Row, RowCard, Section } from '../../../src/components';

/** A labelled card of `rows`, each a `Row`'s props. Without any it is absent. */
export const FactList = ({ label, tone, rows }) =>
  rows.length > 0 && (
    <Section label={label}>
      <RowCard>
        {rows.map((row) => (
          <Row key={row.title} tone={tone} {...row} />
        ))}
      </RowCard>
    </Section>
  );

export const fact = (icon, title, detail) => ({ icon, title, detail });
