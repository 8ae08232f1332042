export default {
  tabs: { Home: 'Home', Live: 'Live', Rooms: 'Rooms', Reels: 'Reels', More: 'More' },
  empty: {
    Live: 'Nobody is live now',
    Rooms: 'No open rooms',
    message: 'Everything new from your tribe appears here',
  },
  unavailable: {
    title: 'This link cannot be opened',
    message: 'It may be incomplete, or need a newer version of the app.',
    goHome: 'Back to Home',
  },
};
