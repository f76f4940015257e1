import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openNotice } from '../../stores/notices/opened';
import { noticeById } from '../../stores/notices/sources';
import { useRecords } from '../useRecords';

/** Follows the link in an email or a text on to the notice's own screen. */
export function useNoticeLink(noticeId) {
  const navigation = useNavigation();
  const notice = useRecords(noticeById(noticeId));

  useEffect(() => {
    if (!notice.data) return;
    navigation.popTo('Tabs');
    openNotice(notice.data);
  }, [notice.data, navigation]);

  return notice;
}
