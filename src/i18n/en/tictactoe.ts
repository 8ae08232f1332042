export default {
  title: 'Tic-tac-toe',
  tagline: 'Two players',
  goal: 'Three in a row',
  marks: { x: 'X', o: 'O', empty: 'empty' },
  cell: 'Row {{row}}, column {{column}}: {{mark}}',
  score: 'You {{own}}, your opponent {{other}}',
  hint: 'You play {{mark}}',
  start: {
    subtitle: 'Who do you want to play?',
    offline: 'This game needs a connection',
    relative: { title: 'Invite a relative', subtitle: 'Send the link, and talk as you play' },
    easy: { title: 'Easy bot', subtitle: 'It makes many mistakes' },
    hard: { title: 'Unbeatable bot', subtitle: 'A draw is an achievement' },
  },
  rules: {
    basics: {
      title: 'Basics',
      points: [
        'Players take turns to put their mark in an empty cell.',
        'The first with three marks in a row, a column or a diagonal wins. A full board without a line is a draw.',
        'The other player starts each rematch, and the score runs while you stay at the table.',
      ],
    },
  },
};
