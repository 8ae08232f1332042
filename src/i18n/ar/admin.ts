export default {
  title: 'لوحة الإشراف',
  waiting_zero: 'ما فيه طلبات تنتظر',
  waiting_one: 'طلب واحد بانتظارك',
  waiting_two: 'طلبان بانتظارك',
  waiting_few: '{{count, number}} طلبات بانتظارك',
  waiting_many: '{{count, number}} طلبًا بانتظارك',
  waiting_other: '{{count, number}} طلب بانتظارك',
  tools: 'أدوات الإشراف',
  manageNews: {
    title: 'الأخبار المنشورة',
    subtitle: 'افتح الخبر لتعديله أو حذفه',
  },
  restricted: {
    title: 'للمشرفين فقط',
    message: 'هذي الصفحة لمشرفي القبيلة.',
  },
};
