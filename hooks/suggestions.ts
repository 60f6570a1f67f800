import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { DISMISSAL_DAYS, setSuggestionDismissed } from '@/lib/suggestions/dismissals';
import { listSuggestions } from '@/lib/suggestions/listSuggestions';
import type { Suggestion } from '@/lib/suggestions/types';
import { createTask, deleteTask } from '@/lib/tasks/commands';

import { LOCAL_QUERY_KEY, LOCAL_QUERY_OPTIONS, useLocalWrite } from './localData';
import { useUserSession } from './session';
import { useToday } from './today';

/** The rules read the whole caseload, so they run only while the screen is focused and delay no other screen's save. */
export function useSuggestions(limit: number): UseQueryResult<Suggestion[]> {
  const { database, user } = useUserSession().workspace;
  const today = useToday();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    enabled: useIsFocused(),
    queryKey: [...LOCAL_QUERY_KEY, 'suggestions', today, limit],
    queryFn: () => listSuggestions({ reader: database, chwId: user.id, today }, limit),
    placeholderData: keepPreviousData,
  });
}

/** Each action shows a toast with Undo. */
export function useSuggestionActions(suggestion: Suggestion): {
  addVisit(): void;
  dismissSuggestion(): void;
} {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const creation = useLocalWrite(createTask);
  const deletion = useLocalWrite(deleteTask);
  const dismissal = useLocalWrite((workspace, isDismissed: boolean) =>
    setSuggestionDismissed(workspace, suggestion, isDismissed),
  );

  function offerUndo(message: string, onPress: () => void): void {
    showToast({ message, action: { label: t('common.undo'), onPress } });
  }

  return {
    addVisit() {
      const notes = t(`today.suggestions.reasons.${suggestion.reason}`);
      creation.save(
        { type: 'visit', title: '', notes, dueDate: today, patientId: suggestion.patientId },
        (task) => offerUndo(t('today.suggestions.added'), () => deletion.save(task.id)),
      );
    },
    dismissSuggestion() {
      const message = t('today.suggestions.dismissed', { count: DISMISSAL_DAYS });
      dismissal.save(true, () => offerUndo(message, () => dismissal.save(false)));
    },
  };
}
