export default {
  tabs: { Home: 'Home', Live: 'Live', Rooms: 'Rooms', Reels: 'Reels', More: 'More' },
  unavailable: {
    title: 'This link cannot be opened',
    message: 'It may be incomplete, or need a newer version of the app.',
    goHome: 'Back to Home',
  },
};
