import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactChange } from '../../../data/router/phonebook/contacts.api';
import {
  createContactFormSchema,
  toContactFormValues,
  toContactNumber,
  type ContactFormValues,
} from '../../../domain/phonebook/contact-form';
import { findStoredContact, type Phonebook } from '../../../domain/phonebook/phonebook';
import { phonebookQuery, saveContact } from '../../../infrastructure/queries/phonebook.query';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { RowGroup } from '../../components/RowGroup';
import { SelectField } from '../../components/SelectField';
import { SwitchRow } from '../../components/SwitchRow';
import { PERSON_NAME_INPUT } from '../../components/TextField';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useRegion } from '../../hooks/useRegion';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ContactNumberFields } from './ContactNumberFields';
import { ContactPlaceholder } from './ContactPlaceholder';

interface ContactFormProps {
  title: string;
  /** The books that a new contact can be added to. */
  writableBooks: Phonebook[];
  initialTarget: Omit<ContactChange, 'values'>;
  addedNumber: string | undefined;
}

function ContactForm({ title, writableBooks, initialTarget, addedNumber }: ContactFormProps) {
  const { t } = useTranslation();
  const region = useRegion();
  const { original } = initialTarget;
  const [phonebook, setPhonebook] = useState(initialTarget.phonebook);
  const form = useForm<ContactFormValues>({
    resolver: zodResolver(createContactFormSchema(original)),
    defaultValues: toContactFormValues(
      original,
      addedNumber ? toContactNumber(addedNumber, region) : undefined,
    ),
  });
  const { field: vipField } = useController({ control: form.control, name: 'isVip' });
  const save = useRouterMutation(saveContact, {
    successMessage: t('phonebook.form.saved'),
    showsErrorInline: true,
  });
  const submitForm = form.handleSubmit(values => save.mutate({ phonebook, original, values }));

  return (
    <FormScreen
      title={title}
      submitButton={{ isLoading: save.isPending, onPress: submitForm }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess}
    >
      <FormField
        {...PERSON_NAME_INPUT}
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus={!original}
      />
      <ContactNumberFields form={form} />
      <RowGroup>
        <SwitchRow
          icon="star"
          tone="warning"
          title={t('phonebook.vip')}
          subtitle={t('phonebook.form.vipHint')}
          isOn={vipField.value}
          onChange={vipField.onChange}
        />
      </RowGroup>
      {!original && writableBooks.length > 1 && (
        <SelectField
          label={t('phonebook.title')}
          icon="contacts"
          options={writableBooks.map(book => ({ value: book, label: book.name }))}
          selectedValue={writableBooks.find(({ id }) => id === phonebook.id) ?? phonebook}
          onSelect={setPhonebook}
        />
      )}
    </FormScreen>
  );
}

export function ContactEditScreen({ route }: ScreenProps<'ContactEdit'>) {
  const { contactId, phonebookId = 0, addedNumber } = route.params;
  const { t } = useTranslation();
  const query = useRouterQuery(phonebookQuery);
  const writableBooks = query.data?.filter(book => !book.isOnline) ?? [];
  const title = t(contactId ? 'phonebook.form.editTitle' : 'phonebook.form.addTitle');

  // The first result is kept: a refresh must neither close the form nor change what its edits refer to.
  const [target, setTarget] = useState<ContactFormProps['initialTarget']>();
  if (!target) {
    const stored = contactId ? findStoredContact(writableBooks, contactId) : undefined;
    const phonebook = contactId
      ? stored?.phonebook
      : writableBooks.find(({ id }) => id === phonebookId);
    if (phonebook) {
      setTarget({ phonebook, original: stored?.contact });
    }
    return <ContactPlaceholder title={title} query={query} />;
  }
  return (
    <ContactForm
      title={title}
      writableBooks={writableBooks}
      initialTarget={target}
      addedNumber={addedNumber}
    />
  );
}
