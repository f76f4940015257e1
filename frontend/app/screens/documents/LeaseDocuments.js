import { useNavigation } from '@react-navigation/native';
import { Button, Loaded, Row, RowCard, Section } from '../../../src/components';
import { DOCUMENT_GROUPS } from '../../../src/config/documentGroups';
import { useLeaseDocuments } from '../../../src/hooks/documents/useDocuments';
import { useUid } from '../../../src/hooks/useSession';
import { DocumentRow } from './DocumentRow';

const { empty: HINTS } = DOCUMENT_GROUPS.lease;

/** A lease screen's section: the signed lease, its earlier versions and the other papers. */
export function LeaseDocuments({ lease }) {
  const { navigate } = useNavigation();
  const documents = useLeaseDocuments(lease.id);
  const upload = (kind) => () => navigate('UploadDocument', { leaseId: lease.id, kind });
  const missing =
    useUid() === lease.landlordId
      ? { title: 'Add the signed lease', detail: HINTS.landlord, onPress: upload('lease') }
      : { title: 'No signed lease yet', detail: HINTS.tenant };
  const lacksLease = (rows) => !lease.leasePdfKey && !rows.some((row) => row.upload?.input.kind === 'lease');

  return (
    <Section label="Documents" link={{ label: 'Add a document', icon: 'add', onPress: upload('other') }}>
      <Loaded from={documents} what="the documents" rows={1}>
        {(rows) => (
          <RowCard>
            {lacksLease(rows) && <Row icon="document-attach-outline" {...missing} />}
            {rows.map((row) => (
              <DocumentRow key={row.id} row={row} />
            ))}
          </RowCard>
        )}
      </Loaded>
      {documents.withMore.length > 0 && (
        <Button kind="plain" label="Show more documents" onPress={documents.showMore} />
      )}
    </Section>
  );
}
