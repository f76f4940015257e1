import { otherSideOf } from '@doorsill/domain/messages/people.js';
import { placeOf } from '@doorsill/domain/words.js';
import { Banner } from '../../../src/components';
import { FormField, TileField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { useUploadForm } from '../../../src/hooks/documents/useUploadForm';
import { useLease } from '../../../src/hooks/useLease';
import { useRole, useUid } from '../../../src/hooks/useSession';
import { LeasePicker } from './LeasePicker';
import { PdfField } from './PdfField';

const KINDS = [
  { value: 'lease', label: 'Signed lease', icon: 'ribbon-outline' },
  { value: 'other', label: 'Another paper', icon: 'document-text-outline' },
];

function consequence(lease, kind, uid) {
  const readers =
    lease.tenantIds.length > 0
      ? `${otherSideOf(lease, uid)} will be told, and everyone on the lease can open it.`
      : 'Your tenant can open it once they accept the invite.';
  const replaces = kind === 'lease' && lease.leasePdfKey;
  return replaces ? `This replaces the lease on file, which stays readable. ${readers}` : readers;
}

export function UploadDocumentScreen({ route: { params = {} } }) {
  const uid = useUid();
  const isLandlord = useRole() === 'landlord';
  const form = useUploadForm(params, useGoBack());
  const { data: lease } = useLease(form.watch('leaseId'));
  const field = (name) => ({ form, name, onChange: (value) => form.change(name, value) });

  return (
    <FormScreen
      form={form}
      title="Upload a document"
      subtitle={lease && placeOf(lease)}
      offlineNote="It will upload when you’re back online."
      submit={{ label: 'Upload', icon: 'cloud-upload-outline', disabled: false }}
    >
      {!params.leaseId && <FormField {...field('leaseId')} as={LeasePicker} startAt={params.propertyId} />}
      {isLandlord && (
        <FormField {...field('kind')} as={TileField} label="What is it?" options={KINDS} columns={2} />
      )}
      <FormField {...field('file')} as={PdfField} prompt="Choose a file" />
      <FormField
        form={form}
        name="title"
        label="Name"
        placeholder={isLandlord ? 'House rules' : 'Proof of insurance'}
      />
      {lease && <Banner icon="people-outline" message={consequence(lease, form.watch('kind'), uid)} />}
    </FormScreen>
  );
}
