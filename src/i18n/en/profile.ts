export default {
  follow: { label: 'Follow', action: 'Follow {{name}}' },
  following: { label: 'Following', action: 'Unfollow {{name}}' },
  followsYou: 'Follows you',
  reputation: 'Reputation',
  showInTree: 'In the tree',
  findFamily: 'Find your family',
  findMembers: 'Find relatives',
  edit: 'Edit profile',
  share: 'Share profile',
  commonNode: { title: 'You meet at {{name}}', subtitle: 'Your nearest shared line in the tree' },
  lists: {
    followers: { title: 'Followers', empty: 'No followers yet' },
    following: { title: 'Following', empty: 'Not following anyone yet' },
  },
  blocked: {
    title: 'You blocked this member',
    message: "Neither of you sees the other's content.",
    unblock: 'Unblock',
  },
};
