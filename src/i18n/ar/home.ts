export default {
  greetings: {
    morning: 'صباح الخير، {{name}}',
    evening: 'مساء الخير، {{name}}',
  },
  empty: {
    title: 'لا توجد منشورات بعد',
    message: 'كن أول من يشارك ربعه خبرًا أو سالفة',
  },
  occasions: 'مناسبات قادمة',
  noOtherNews: 'ما فيه أخبار ثانية',
};
