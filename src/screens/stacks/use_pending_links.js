import {autorun} from 'mobx';
import {useEffect} from 'react';
import {useServices, useStore} from '../../components/hooks/use_store';
import {useSheets} from '../../components/sheets/sheet_host';
import {createTaskQueue} from '../../utils/task_queue';
import {resolveLink} from './linking';

function isSameRoute(route, otherRoute) {
  return (
    route.name === otherRoute.name &&
    route.params?.noteId === otherRoute.params?.noteId &&
    route.params?.folderId === otherRoute.params?.folderId
  );
}

/** Replaces the stack, keeping the screens that it already has mounted. */
function resetStack(navigationRef, routes) {
  const openRoutes = navigationRef.getRootState().routes;
  const nextRoutes = [{name: 'Folders'}, ...routes].map(
    route =>
      openRoutes.find(openRoute => isSameRoute(route, openRoute)) ?? route,
  );
  navigationRef.reset({index: nextRoutes.length - 1, routes: nextRoutes});
}

/** Opens the store's pending links, in order, once navigation `isReady`. */
export function usePendingLinks(navigationRef, isReady) {
  const store = useStore();
  const {toast} = useServices();
  const {dismissSheet} = useSheets();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }

    async function openLink(url) {
      try {
        await Promise.all([dismissSheet(), store.editor.saveDrafts()]);
        const {routes, message} = await resolveLink(store, url);
        store.folders.list.selection.stop();
        resetStack(navigationRef, routes);
        if (message) {
          toast.show(message);
        }
      } catch {
        toast.show('Couldn’t open the link');
      }
    }

    const enqueue = createTaskQueue();
    return autorun(() => {
      const url = store.pendingLink;
      if (url !== null) {
        store.clearPendingLink();
        enqueue(() => openLink(url));
      }
    });
  }, [isReady, navigationRef, store, toast, dismissSheet]);
}
