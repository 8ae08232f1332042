import { screen, waitFor } from '@testing-library/react-native';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createProblem } from '../../../../dev/testing/fakeServer';
import { createNewsItem } from '../../../../dev/testing/posts';
import { renderScreen, type RenderOptions } from '../../../../dev/testing/renderScreen';
import type { NewsType } from '../news';
import { NewsCreateScreen } from './NewsCreateScreen';

function renderForm(type: NewsType, options: RenderOptions = {}) {
  return renderScreen(NewsCreateScreen, {
    ...options,
    params: { type },
    user: { role: 'admin' },
    routes: { 'POST /news': createNewsItem(), ...options.routes },
  });
}

test('requires the title and the body of an article', async () => {
  await renderForm('news');

  await pressButton('انشر');

  expect(await screen.findAllByText('هذا الحقل مطلوب')).toHaveLength(2);
});

test('publishes a condolence from the name alone', async () => {
  const { server } = await renderForm('condolence');
  await fillInput('اسم المتوفى', 'عبدالله بن حمد');

  await pressButton('انشر');

  await waitFor(() =>
    expect(server.getRequests('POST /news')[0]?.body).toMatchObject({
      type: 'condolence',
      title: 'عبدالله بن حمد في ذمة الله',
    }),
  );
});

test('publishes the ids of uploaded images', async () => {
  const { server } = await renderForm('news', {
    routes: { 'POST /media': { id: 'image-1', thumbUrl: '/files/1' } },
  });
  await fillInput('العنوان', 'افتتاح الديوانية');
  await fillInput('نص الخبر', 'يوم الخميس');
  await pressButton('أضف صورًا');
  await waitFor(() => expect(screen.getByRole('button', { name: 'انشر' })).toBeEnabled());

  await pressButton('انشر');

  await waitFor(() =>
    expect(server.getRequests('POST /news')[0]?.body).toMatchObject({ imageIds: ['image-1'] }),
  );
});

test('F12: explains an unsupported image format', async () => {
  await renderForm('news', { routes: { 'POST /media': createProblem(415, 'unsupported_image') } });

  await pressButton('أضف صورًا');

  expect(await screen.findByText(/صيغة الصورة غير مدعومة/)).toBeOnTheScreen();
});
