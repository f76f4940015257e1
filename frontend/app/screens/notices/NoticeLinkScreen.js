import { EmptyState, Loaded, Screen } from '../../../src/components';
import { useNoticeLink } from '../../../src/hooks/notices/useNoticeLink';

export function NoticeLinkScreen({ route, navigation }) {
  const notice = useNoticeLink(route.params.noticeId);
  const isNotTheirs = notice.data === null || notice.error?.reason === 'not_found';
  return (
    <Screen title="Doorsill">
      {isNotTheirs ? (
        <EmptyState
          icon="mail-open-outline"
          title="This notice isn’t in your inbox"
          message="The link may be for another account. Sign in with the address that it was sent to."
          action={{ label: 'Open your inbox', onPress: () => navigation.replace('Inbox') }}
        />
      ) : (
        <Loaded from={notice} what="this notice">
          {() => null}
        </Loaded>
      )}
    </Screen>
  );
}
