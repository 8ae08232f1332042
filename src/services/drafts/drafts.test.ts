import { act, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { renderAppHook } from '../../../dev/testing/renderScreen';
import { useFormDraft } from './useFormDraft';
import { useTextDraft } from './useTextDraft';

function useTitleForm() {
  const form = useForm({ defaultValues: { title: '' } });
  form.register('title');
  return { form, ...useFormDraft('topic', form) };
}

async function openForm(options: Parameters<typeof renderAppHook>[1]) {
  const { result, unmount } = await renderAppHook(useTitleForm, options);
  await waitFor(() => expect(result.current.isRestored).toBe(true));
  return { ...result.current, unmount };
}

async function saveTitleDraft() {
  const storage = createFakeStorage();
  const { form, clearDraft, unmount } = await openForm({ storage });
  await act(() => form.setValue('title', 'زواج نايف'));
  return { storage, clearDraft, unmount };
}

test('a form reopens with its draft', async () => {
  const { storage, unmount } = await saveTitleDraft();
  await unmount();

  const { form } = await openForm({ storage });

  expect(form.getValues('title')).toBe('زواج نايف');
});

test('a cleared draft does not return', async () => {
  const { storage, clearDraft, unmount } = await saveTitleDraft();
  clearDraft();
  await unmount();

  const { form } = await openForm({ storage });

  expect(form.getValues('title')).toBe('');
});

test("another member does not see the first member's draft", async () => {
  const { storage, unmount } = await saveTitleDraft();
  await unmount();

  const { form } = await openForm({ storage, user: { id: 'another-member' } });

  expect(form.getValues('title')).toBe('');
});

test('a composer reopens with its text', async () => {
  const storage = createFakeStorage();
  const first = await renderAppHook(() => useTextDraft('thread'), { storage });
  await act(() => first.result.current[1]('ألف مبروك'));
  await first.unmount();

  const { result } = await renderAppHook(() => useTextDraft('thread'), { storage });

  await waitFor(() => expect(result.current[0]).toBe('ألف مبروك'));
});
