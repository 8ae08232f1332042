import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMember, createUser } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { failNetwork } from '../../../dev/testing/fakeServer';
import type { Routes } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Button } from '../ui/Button';
import { useModerationActions } from './useModerationActions';
import type { ModerationOptions } from './useModerationActions';

const TARGET = { targetType: 'threadMessage', targetId: 'message-1' } as const;
const AUTHOR = createMember();

function Actions({ author }: Pick<ModerationOptions, 'author'>) {
  const { reportAction, blockAction, reportSheet } = useModerationActions({ target: TARGET, author });
  return (
    <>
      {reportAction && <Button {...reportAction} />}
      {blockAction && <Button {...blockAction} />}
      {reportSheet}
    </>
  );
}

async function sendReport(routes: Routes) {
  const { server } = await renderScreen(<Actions author={AUTHOR} />, { routes });
  await pressButton('إبلاغ');
  await userEvent.press(await screen.findByText('انتحال شخصية'));
  await fillInput('تفاصيل تساعد المشرفين', 'يستخدم اسم عمي');
  await pressButton('أرسل البلاغ');
  return server;
}

test('sends a report with its reason and note', async () => {
  const server = await sendReport({ 'POST /reports': { id: 'report-1' } });

  await screen.findByText('وصل بلاغك للمشرفين');
  expect(server.getRequests('POST /reports')[0].body).toEqual({
    ...TARGET,
    reason: 'impersonation',
    note: 'يستخدم اسم عمي',
  });
});

test('keeps the note when the report fails', async () => {
  await sendReport({ 'POST /reports': failNetwork });

  await screen.findByText(/ما قدرنا نتصل/);
  expect(screen.getByLabelText('تفاصيل تساعد المشرفين')).toHaveDisplayValue('يستخدم اسم عمي');
});

test('a report needs a reason', async () => {
  await renderScreen(<Actions author={AUTHOR} />);

  await pressButton('إبلاغ');
  await pressButton('أرسل البلاغ');

  expect(await screen.findByText('اختر سبب البلاغ')).toBeOnTheScreen();
});

test('blocks the author after a confirmation', async () => {
  const route = `PUT /users/${AUTHOR.id}/block`;
  const { server } = await renderScreen(<Actions author={AUTHOR} />, { routes: { [route]: null } });

  await pressButton('حظر العضو');
  await pressButton('احظر');

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
});

test("offers nothing on the member's own content", async () => {
  await renderScreen(<Actions author={createUser()} />);

  expect(screen.queryByRole('button')).toBeNull();
});
