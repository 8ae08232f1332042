export default {
  greetings: {
    morning: 'Good morning, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  empty: {
    title: 'No posts yet — be the first',
    message: 'Share some news or a story with your kin',
  },
  occasions: 'Upcoming occasions',
  noOtherNews: 'No other news',
};
