export default {
  title: 'Admin panel',
  waiting_one: '1 request is waiting',
  waiting_other: '{{count, number}} requests are waiting',
  tools: 'Admin tools',
  manageNews: {
    title: 'Published news',
    subtitle: 'Open a notice to edit or delete it',
  },
  restricted: {
    title: 'Admins only',
    message: 'This page is for the admins of the tribe.',
  },
};
