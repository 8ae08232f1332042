export default {
  follow: { label: 'تابِع', action: 'تابِع {{name}}' },
  following: { label: 'تتابعه', action: 'إلغاء متابعة {{name}}' },
  followsYou: 'يتابعك',
  reputation: 'السمعة',
  showInTree: 'في الشجرة',
  findFamily: 'اربط نسبك',
  findMembers: 'ابحث عن ربعك',
  edit: 'عدّل ملفك',
  share: 'مشاركة الملف',
  commonNode: { title: 'تلتقون في {{name}}', subtitle: 'أقرب نسب يجمعكم في الشجرة' },
  lists: {
    followers: { title: 'المتابِعون', empty: 'ما فيه متابعين للحين' },
    following: { title: 'يتابع', empty: 'ما فيه متابَعات للحين' },
  },
  blocked: { title: 'حظرت هذا العضو', message: 'ما تشوف محتواه ولا يشوف محتواك.', unblock: 'إلغاء الحظر' },
};
