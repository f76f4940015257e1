import { useEffect, useState } from 'react';
import { Banner, Loaded } from '../../../src/components';
import { SelectField } from '../../../src/components/form';
import { useLeaseOptions, usePropertyOptions } from '../../../src/hooks/documents/useRentalOptions';

const NoLease = () => (
  <Banner
    tone="waiting"
    title="No lease here yet."
    message="A document belongs to a lease. Set one up under Properties first."
  />
);

function LeaseOfProperty({ propertyId, value, onChange, error }) {
  const leases = useLeaseOptions(propertyId);
  const onlyOne = leases.current && leases.data.length === 1 ? leases.data[0].value : null;
  useEffect(() => {
    if (onlyOne && !value) onChange(onlyOne);
  }, [onlyOne, value, onChange]);

  return (
    <Loaded from={leases} what="the leases" rows={1}>
      {(options) =>
        options.length > 0 ? (
          <SelectField label="Lease" options={options} value={value} onChange={onChange} error={error} />
        ) : (
          <NoLease />
        )
      }
    </Loaded>
  );
}

/** A landlord's field for one of their leases: first its property, then its unit. */
export function LeasePicker({ startAt, value, onChange, error }) {
  const [chosen, setChosen] = useState(startAt);

  function choose(propertyId) {
    setChosen(propertyId);
    onChange(null);
  }

  return (
    <Loaded from={usePropertyOptions()} what="your properties" rows={1}>
      {(options) => {
        const propertyId = (options.find((option) => option.value === chosen) ?? options[0])?.value;
        if (!propertyId) return <NoLease />;
        return (
          <>
            <SelectField label="Property" options={options} value={propertyId} onChange={choose} />
            <LeaseOfProperty propertyId={propertyId} value={value} onChange={onChange} error={error} />
          </>
        );
      }}
    </Loaded>
  );
}
