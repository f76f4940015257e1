import { isUnread } from '@doorsill/domain/notices/readMarker.js';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { noteOpened } from '../../stores/notices/opened';
import { isOnShow } from '../../utils/isOnShow';
import { useReadState } from './useReadState';

/** A message that was read in its thread, say, does not have to be read again in the inbox. */
export function useReadOnSight() {
  const container = useContext(NavigationContainerRefContext);
  const { data: marker, recent } = useReadState();

  useEffect(() => {
    function markWhatShows() {
      if (!recent || AppState.currentState === 'background') return;
      const route = container.getCurrentRoute();
      for (const notice of recent) {
        if (isUnread(notice, marker) && isOnShow(notice.link, route)) noteOpened(notice);
      }
    }
    markWhatShows();
    const stopFollowing = container.addListener('state', markWhatShows);
    const returns = AppState.addEventListener('change', markWhatShows);
    return () => {
      stopFollowing();
      returns.remove();
    };
  }, [container, marker, recent]);
}
