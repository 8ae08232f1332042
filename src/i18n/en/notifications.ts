export default {
  title: 'Notifications',
  unread: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications',
  emptyMessage: 'News, occasions and everything about you arrives here',
  permission: {
    title: 'Notifications are off',
    message: 'Turn them on to hear of condolences and occasions in time.',
    enable: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    subtitle: 'Choose what alerts you',
    footnote: 'What you turn off stays in your list, without an alert on your phone.',
  },
  categories: {
    condolences: { title: 'Condolences', subtitle: 'Death notices, prayers and venues' },
    news: { title: 'News', subtitle: 'New posts from the tribe' },
    occasions: { title: 'Occasions', subtitle: 'New weddings and gatherings' },
    reminders: { title: 'Reminders', subtitle: 'The day before an occasion you are going to' },
    requests: { title: 'My requests', subtitle: 'The admins’ answers to your requests' },
    follows: { title: 'Followers', subtitle: 'When someone follows you' },
    replies: { title: 'Replies', subtitle: 'Replies to your topics in the Square' },
    live: { title: 'Live', subtitle: 'When someone you follow goes live' },
    reels: { title: 'Reels', subtitle: 'Activity on your reels and stories' },
  },
};
