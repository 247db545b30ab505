import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { Revision } from '@/interfaces/revision';
import {
  findDelivery,
  getMonthOverview,
  type MonthOverview,
  type MonthRevision,
} from '@/services/sending/monthOverview';

export interface MonthSelection {
  selectedRevisions: MonthRevision[];
  isAllSelected: boolean;
  toggleRevision: (revision: MonthRevision) => void;
  toggleAll: () => void;
  deselectRevisions: (revisions: Revision[]) => void;
}

export function useMonthOverview(month: string): UseQueryResult<MonthOverview> {
  return useServiceQuery(['month', month], (services) => getMonthOverview(services, month), {
    enabled: useIsFocused(),
  });
}

/** What bookkeeping has not received is selected, unless the user chose otherwise. */
export function useMonthSelection(revisions: MonthRevision[]): MonthSelection {
  const [choiceById, setChoiceById] = useState<Record<string, boolean>>({});
  const sendableRevisions = revisions.filter(({ pdfFile }) => !pdfFile.fault);
  const selectedRevisions = sendableRevisions.filter(
    (revision) => choiceById[revision.id] ?? !findDelivery(revision),
  );
  const isAllSelected =
    selectedRevisions.length > 0 && selectedRevisions.length === sendableRevisions.length;

  function setChoice(chosenRevisions: Revision[], isSelected: boolean): void {
    setChoiceById((current) => ({
      ...current,
      ...Object.fromEntries(chosenRevisions.map(({ id }) => [id, isSelected])),
    }));
  }

  return {
    selectedRevisions,
    isAllSelected,
    toggleRevision: (revision) => setChoice([revision], !selectedRevisions.includes(revision)),
    toggleAll: () => setChoice(sendableRevisions, !isAllSelected),
    deselectRevisions: (sentRevisions) => setChoice(sentRevisions, false),
  };
}
