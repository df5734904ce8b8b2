import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { createFaxFormSchema, parseFaxNumber } from '../../../domain/fax/fax-form';
import {
  createDraftPreview,
  sendDraft,
} from '../../../infrastructure/services/fax/fax-compose.service';
import {
  FaxDraft,
  type DraftPage,
  type PageSource,
} from '../../../infrastructure/services/fax/fax-draft';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useRegion } from '../../hooks/useRegion';
import { useAppNavigation } from '../../navigation/routes';
import { useFaxes } from './useFaxes';

function useFaxDraft(): FaxDraft {
  const app = useApp();
  const routerId = useRouterId();
  const [draft] = useState(() => new FaxDraft(app, routerId));
  useEffect(() => () => void Promise.allSettled([draft.removeFiles()]), [draft]);
  return draft;
}

/** The chosen sending number. Until the user chooses, it is that of the latest sent fax. */
function useOwnNumber(sendingNumbers: string[]) {
  const latestNumber = useFaxes().find(fax => fax.direction === 'out')?.ownNumber;
  const [chosenNumber, setOwnNumber] = useState(latestNumber);
  const ownNumber =
    sendingNumbers.find(number => number === chosenNumber) ?? sendingNumbers[0] ?? '';
  return { ownNumber, setOwnNumber };
}

/** The state and the actions of the "Send fax" screen. */
export function useFaxComposer(sendingNumbers: string[]) {
  const navigation = useAppNavigation();
  const region = useRegion();
  const draft = useFaxDraft();
  const { pages, progress } = useStore(draft.state);
  const { ownNumber, setOwnNumber } = useOwnNumber(sendingNumbers);
  const form = useForm({
    resolver: zodResolver(createFaxFormSchema(region)),
    defaultValues: { number: '' },
  });

  const adding = useAppMutation((_app, source: PageSource) => draft.addPages(source), {
    showsErrorInline: true,
  });
  const rotation = useAppMutation((_app, page: DraftPage) => draft.rotatePage(page));
  const preview = useAppMutation(createDraftPreview);
  const sending = useAppMutation(sendDraft);

  function openPreview(pageNumber: number) {
    const number = parseFaxNumber(form.getValues('number'), region) ?? '';
    preview.mutate(
      { draft, number, ownNumber },
      { onSuccess: uri => navigation.navigate('FaxPreview', { uri, pageNumber }) },
    );
  }

  const submitForm = form.handleSubmit(({ number }) => {
    if (pages.length > 0) {
      sending.mutate({ draft, number, ownNumber });
    }
  });

  return {
    form,
    ownNumber,
    setOwnNumber,
    pages,
    progress,
    addPages: adding.mutate,
    addingError: adding.error,
    rotatePage: rotation.mutate,
    removePage: (page: DraftPage) => draft.removePage(page),
    openPreview,
    sendFax: () => void submitForm(),
    isBusy:
      sending.isSuccess || [adding, rotation, preview, sending].some(({ isPending }) => isPending),
    isQueued: sending.isSuccess,
  };
}

export type FaxComposer = ReturnType<typeof useFaxComposer>;
