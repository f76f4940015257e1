import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { goWhenSignedIn } from '../../stores/destination';
import { openNotice } from '../../stores/notices/opened';
import { noticeById } from '../../stores/notices/sources';
import { useRecords } from '../useRecords';
import { useSessionPhase } from '../useSession';

/** Follows the link in an email or a text: through sign-in if need be, and on to the notice's own screen. */
export function useNoticeLink(noticeId) {
  const navigation = useNavigation();
  const phase = useSessionPhase();
  const notice = useRecords(phase === 'signedIn' ? noticeById(noticeId) : null);

  useEffect(() => {
    if (phase === 'signedIn') return;
    goWhenSignedIn({ screen: 'Notice', params: { noticeId } });
    const name = phase === 'signedOut' ? 'SignIn' : navigation.getState().routeNames[0];
    navigation.reset({ routes: [{ name }] });
  }, [phase, noticeId, navigation]);

  useEffect(() => {
    if (!notice.data) return;
    navigation.popTo('Tabs');
    openNotice(notice.data);
  }, [notice.data, navigation]);

  return notice;
}
