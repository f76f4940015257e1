import { readInviteCode } from '@doorsill/domain/invites/code.js';
import { invalidInvite } from '@doorsill/domain/invites/validity.js';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { acceptInvite, previewInvite } from '../../stores/leases/commands';
import { useAnswer } from '../useAnswer';
import { goWhenSignedIn } from '../useDestination';
import { switchLease, useCurrentLease } from '../useLease';
import { switchRole, useSessionPhase } from '../useSession';
import { useTask } from '../useTask';

/** Opens home once the lease has reached this device, so that home never says "no lease" on the way. */
function useArrival() {
  const navigation = useNavigation();
  const [leaseId, setLeaseId] = useState(null);
  const hasArrived = useCurrentLease().data?.id === leaseId;

  useEffect(() => {
    if (hasArrived) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }, [hasArrived, navigation]);

  function awaitLease(id) {
    switchRole('tenant');
    switchLease(id);
    setLeaseId(id);
  }
  return [awaitLease, leaseId !== null];
}

/** An invite as its holder sees it. It is asked for afresh and never saved, since it may have been revoked. */
export function useInvitation(codeInLink) {
  const code = readInviteCode(codeInLink);
  const signedIn = useSessionPhase() === 'signedIn';
  const preview = useAnswer(
    useCallback(() => (code ? previewInvite(code) : Promise.reject(invalidInvite())), [code]),
  );
  const [refusal, setRefusal] = useState(null);
  const invalid = [preview.error, refusal].find((error) => error?.reason === 'invite_invalid');

  useEffect(() => {
    if (!signedIn) goWhenSignedIn(invalid ? null : { screen: 'Invite', params: { code: codeInLink } });
  }, [signedIn, invalid, codeInLink]);

  const [awaitLease, arriving] = useArrival();
  const [accept, accepting] = useTask(async () => {
    setRefusal(null);
    awaitLease((await acceptInvite(code)).leaseId);
  }, setRefusal);

  return { code, preview, invalid, accept, accepting: accepting || arriving, problem: refusal?.message };
}
