import { act, screen, waitFor } from '@testing-library/react-native';
import { createMember, createUser } from '../../../dev/testing/accounts';
import { pressButton } from '../../../dev/testing/actions';
import { failNetwork } from '../../../dev/testing/fakeServer';
import type { Routes } from '../../../dev/testing/fakeServer';
import { createPendingReply } from '../../../dev/testing/pendingReply';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { TREE_LINE } from '../../../dev/testing/tree';
import { ProfileScreen } from './ProfileScreen';
import type { Profile } from './queries';

const PROFILE: Profile = {
  member: createMember(),
  lineage: '',
  treePath: TREE_LINE,
  showInTree: true,
  followerCount: 4,
  followingCount: 0,
  isFollowing: false,
  isFollower: false,
  isBlocked: false,
};

function renderProfile(overrides: Partial<Profile> = {}, routes: Routes = {}) {
  const profile = { ...PROFILE, ...overrides };
  return renderScreen(ProfileScreen, {
    params: { userId: profile.member.id },
    routes: { 'GET /users/{id}': profile, ...routes },
  });
}

test('counts a follow before the server answers', async () => {
  const reply = createPendingReply({});
  await renderProfile({}, { 'PUT /users/{id}/follow': reply.handler });

  await pressButton('تابِع ماجد بن فهد');

  expect(await screen.findByRole('button', { name: 'المتابِعون، 5' })).toBeOnTheScreen();
  await act(async () => reply.release());
});

test('rolls a failed follow back', async () => {
  await renderProfile({}, { 'PUT /users/{id}/follow': failNetwork });

  await pressButton('تابِع ماجد بن فهد');

  await screen.findByText(/ما قدرنا نتصل/);
  expect(await screen.findByRole('button', { name: 'المتابِعون، 4' })).toBeOnTheScreen();
});

test('names the node at which the two members meet', async () => {
  await renderProfile({ commonNode: TREE_LINE[2] });

  expect(await screen.findByText('تلتقون في فخذ آل حمدان')).toBeOnTheScreen();
});

test('has no tree button for a member who does not appear in the tree', async () => {
  await renderProfile({ showInTree: false });

  await screen.findByText('ماجد بن فهد');
  expect(screen.queryByText('في الشجرة')).toBeNull();
});

test('offers editing in place of following on the own profile', async () => {
  await renderProfile({ member: createMember({ id: createUser().id }) });

  expect(await screen.findByText('عدّل ملفك')).toBeOnTheScreen();
  expect(screen.queryByText('تابِع')).toBeNull();
});

test('offers report and block', async () => {
  await renderProfile();

  await pressButton('خيارات أخرى');

  expect(await screen.findByText('إبلاغ')).toBeOnTheScreen();
  expect(screen.getByText('حظر العضو')).toBeOnTheScreen();
});

test('unblocks a blocked member', async () => {
  const { server } = await renderProfile({ isBlocked: true }, { 'DELETE /users/{id}/block': null });

  await pressButton('إلغاء الحظر');

  await waitFor(() => expect(server.getRequests('DELETE /users/{id}/block')).toHaveLength(1));
});
