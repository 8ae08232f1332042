export default {
  title: 'الدردشة',
  placeholder: 'اكتب…',
  write: 'اكتب رسالة',
  newMessages: 'رسائل جديدة',
  memberMessage: '{{name}}: {{text}}',
};
