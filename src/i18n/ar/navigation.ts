export default {
  tabs: { Home: 'الرئيسية', Live: 'البث', Rooms: 'المجالس', Reels: 'المقاطع', More: 'المزيد' },
  unavailable: {
    title: 'ما قدرنا نفتح هذا الرابط',
    message: 'يمكن الرابط ناقص، أو يحتاج نسخة أحدث من التطبيق.',
    goHome: 'ارجع للرئيسية',
  },
};
