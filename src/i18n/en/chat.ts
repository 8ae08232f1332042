export default {
  title: 'Chat',
  placeholder: 'Type…',
  write: 'Write a message',
  newMessages: 'New messages',
  memberMessage: '{{name}}: {{text}}',
};
