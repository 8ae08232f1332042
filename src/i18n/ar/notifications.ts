export default {
  title: 'الإشعارات',
  unread: 'جديد',
  markAllRead: 'تحديد الكل كمقروء',
  emptyTitle: 'ما فيه إشعارات',
  emptyMessage: 'الأخبار والمناسبات وكل ما يخصك يوصلك هنا',
  permission: {
    title: 'الإشعارات مقفلة',
    message: 'فعّلها عشان يوصلك خبر الوفاة والمناسبة في وقته.',
    enable: 'فعّلها',
  },
  settings: {
    title: 'إعدادات الإشعارات',
    subtitle: 'اختر اللي يوصلك تنبيهه',
    footnote: 'اللي تقفله يبقى في قائمة الإشعارات، بدون تنبيه على جوالك.',
  },
  categories: {
    condolences: { title: 'الوفيات', subtitle: 'أخبار الوفاة ومواعيد الصلاة والعزاء' },
    news: { title: 'الأخبار', subtitle: 'أخبار القبيلة الجديدة' },
    occasions: { title: 'المناسبات', subtitle: 'الزواجات والاجتماعات الجديدة' },
    reminders: { title: 'التذكير', subtitle: 'قبل المناسبة اللي بتحضرها بيوم' },
    requests: { title: 'طلباتي', subtitle: 'رد المشرفين على طلباتك' },
    follows: { title: 'المتابعون', subtitle: 'إذا تابعك أحد' },
    replies: { title: 'الردود', subtitle: 'الردود على مواضيعك في الساحة' },
    live: { title: 'البث المباشر', subtitle: 'إذا بدأ أحد تتابعه بثًا' },
    reels: { title: 'المقاطع', subtitle: 'التفاعل مع مقاطعك وقصصك' },
  },
};
