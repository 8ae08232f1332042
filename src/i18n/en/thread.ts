export default {
  celebration: {
    title: 'Congratulations',
    placeholder: 'Write your congratulations',
    sent: 'Your congratulations were sent',
    emptyTitle: 'No congratulations yet',
    emptyMessage: 'Be the first to congratulate them',
    phrases: ['Congratulations', 'May God bless you', 'Wishing you every happiness', 'May your joys last'],
  },
  gathering: {
    title: 'Congratulations',
    placeholder: 'Write your congratulations',
    sent: 'Your message was sent',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Be the first to thank the hosts',
    phrases: [
      'Thank you for hosting',
      'A blessed gathering',
      'May God reward you',
      'May we always stay close',
    ],
  },
  condolence: {
    title: 'Condolence messages',
    placeholder: 'Write a condolence message',
    sent: 'Your condolences were sent',
    emptyTitle: 'No condolence messages yet',
    emptyMessage: 'Comfort the family with a word or a prayer',
    phrases: [
      'My deepest condolences',
      'May God grant you patience',
      'May God ease your loss',
      'To God we belong and to Him we return',
    ],
  },
  offline: 'You can send once you are back online. Your draft is saved',
  messageOptions: 'Options for the message of {{name}}',
  viewProfile: 'View profile',
  delete: {
    action: 'Delete message',
    title: 'Delete this message?',
    message: 'It disappears for everyone and cannot be restored.',
  },
};
