export default {
  title: 'Search',
  placeholder: 'Members, families, news, occasions',
  types: { user: 'Members', treeNode: 'Tree', news: 'News', occasion: 'Occasions' },
  start: { title: 'What are you looking for?', message: 'Type two letters or more, in any common spelling.' },
  empty: {
    title: 'No results',
    message: 'Try a shorter word or another name.',
    searchAll: 'Search everything',
  },
  approximate: 'No exact match. These are spelled similarly',
  truncated: 'These are the first results. Add a word to narrow the search.',
};
