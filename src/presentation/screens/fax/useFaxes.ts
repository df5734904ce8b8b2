import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { getFaxArchiveStore } from '../../../data/store/fax-archive.store';
import type { Fax } from '../../../domain/fax/fax';
import { listCallFaxes, listFaxes } from '../../../domain/fax/fax-archive';
import { getFaxJobsStore } from '../../../infrastructure/services/fax/fax-outbox.service';
import { useApp, useRouterId } from '../../hooks/useApp';

/** With hidden calls, because hiding a call does not remove its fax. */
function useAllCalls() {
  return useStore(getCallHistoryStore(useApp().storage, useRouterId()), ({ entries }) => entries);
}

/** The active router's faxes, newest first. It sends no request. */
export function useFaxes(): Fax[] {
  const app = useApp();
  const routerId = useRouterId();
  const archive = useStore(getFaxArchiveStore(app.storage, routerId));
  const jobs = useStore(getFaxJobsStore(app, routerId));
  const calls = useAllCalls();
  return useMemo(() => listFaxes(archive, calls, jobs), [archive, calls, jobs]);
}

/** Also finds a removed fax, as long as its call is listed. */
export function useFax(faxId: string): Fax | undefined {
  const faxes = useFaxes();
  const calls = useAllCalls();
  const hasId = ({ id }: Fax) => id === faxId;
  return faxes.find(hasId) ?? listCallFaxes(calls).find(hasId);
}
