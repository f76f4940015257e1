import { useNavigation } from '@react-navigation/native';
import { Banner, Button, RadioRow, RowCard } from '../../../src/components';
import { STATUSES } from '../../../src/config/statuses';
import { useMoveSheet, useStillAProblemSheet } from '../../../src/hooks/repairs/useRequestUpdates';
import { useOnline } from '../../../src/hooks/useOnline';
import { UpdateSheet } from './UpdateSheet';

const MOVES = {
  submitted: { action: 'Reopen request' },
  acknowledged: { action: 'Mark acknowledged', detail: 'You’ve seen it' },
  in_progress: { action: 'Mark in progress', detail: 'Work is booked or has begun' },
  resolved: { action: 'Mark resolved', detail: 'It’s fixed' },
};

const titleFor = (moves) => (moves.length > 1 ? 'Update status' : MOVES[moves[0]].action);

function consequenceOf({ status, reopened }) {
  if (status === 'submitted') return 'It goes back to Submitted. A request can be reopened only once.';
  if (status !== 'resolved') return 'Your tenant is told. A request can’t move back a step.';
  return `Your tenant is told. ${reopened ? 'It can’t be reopened again.' : 'You can reopen it once.'}`;
}

function MoveSheet({ sheet }) {
  const { moves, status } = sheet.offer;
  return (
    <UpdateSheet sheet={sheet} title={titleFor(moves)} submitLabel={MOVES[status].action}>
      {moves.length > 1 && (
        <RowCard role="radiogroup" aria-label="New status">
          {moves.map((move) => {
            const { label, ...look } = STATUSES.request[move];
            return (
              <RadioRow
                key={move}
                {...look}
                title={label}
                detail={MOVES[move].detail}
                chosen={move === status}
                onPress={() => sheet.pick(move)}
              />
            );
          })}
        </RowCard>
      )}
      <Banner message={consequenceOf(sheet.offer)} />
    </UpdateSheet>
  );
}

function LandlordAction({ request, disabled }) {
  const sheet = useMoveSheet(request);
  return (
    <>
      {sheet.moves.length > 0 && (
        <Button
          label={titleFor(sheet.moves)}
          kind={request.open || request.stillAProblem ? 'action' : 'outline'}
          disabled={disabled}
          onPress={sheet.open}
        />
      )}
      {sheet.offer && <MoveSheet sheet={sheet} />}
    </>
  );
}

function TenantAction({ request, disabled }) {
  const sheet = useStillAProblemSheet(request);
  return (
    <>
      {!request.open && !request.stillAProblem && (
        <Button label="Still a problem" disabled={disabled} onPress={sheet.open} />
      )}
      <UpdateSheet
        sheet={sheet}
        title="Still a problem?"
        fieldLabel="What’s still wrong (optional)"
        submitLabel="Tell my landlord"
      />
    </>
  );
}

export function RequestActions({ request, isLandlord }) {
  const { navigate } = useNavigation();
  const Action = isLandlord ? LandlordAction : TenantAction;
  return (
    <>
      <Button
        kind="outline"
        icon="chatbubble-outline"
        label={isLandlord ? 'Message tenant' : 'Message landlord'}
        onPress={() => navigate('Thread', { leaseId: request.leaseId })}
      />
      <Action request={request} disabled={!useOnline()} />
    </>
  );
}
