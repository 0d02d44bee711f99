import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../services/toast.js';
import { deleteSession, listSessions, readPage, saveSessions } from '../store/session-log.js';

export const ALL_RUNNERS = 'all';
const HISTORY_BATCH_SIZE = 20;

const flattenBatches = ({ pages }) => pages.flatMap(({ sessions }) => sessions);

/** The sessions of `athleteId`: an id, null for the phone's owner, or ALL_RUNNERS. */
export function useSessionHistory(athleteId) {
  const isMatch = (session) => athleteId === ALL_RUNNERS || session.athleteId === athleteId;
  return useInfiniteQuery({
    queryKey: ['session-history', athleteId],
    queryFn: ({ pageParam }) =>
      listSessions({ isMatch, minCount: HISTORY_BATCH_SIZE, startPageIndex: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextPageIndex }) => nextPageIndex,
    select: flattenBatches,
    gcTime: 0,
  });
}

export function useSessionPage(pageIndex) {
  return useQuery({
    queryKey: ['session-page', pageIndex],
    queryFn: () => readPage(pageIndex),
    gcTime: 0,
  });
}

function useSessionMutation(mutationFn, errorMessage, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: () => showErrorToast(errorMessage),
    onSuccess(result) {
      queryClient.invalidateQueries({ queryKey: ['session-history'] });
      onSuccess(result);
    },
  });
}

/** `onSaved` takes the page index of the saved sessions. */
export function useSaveSessions(onSaved) {
  return useSessionMutation(saveSessions, 'Couldn’t save. Your reps are still here.', onSaved);
}

export function useDeleteSession(onDeleted) {
  return useSessionMutation(deleteSession, 'Couldn’t delete the session.', onDeleted);
}
