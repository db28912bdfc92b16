export const classify = {
  title: 'Classify',
  remaining: '{{count, number}} to classify',
  source: '{{count, number}} from {{account}}',
  otherSources: '{{count, number}} from other accounts',
  acceptAll: 'Accept all suggestions',
  locked_one: '1 unclassified entry is in a locked year. Unlock that year to classify it.',
  locked_other:
    '{{count, number}} unclassified entries are in a locked year. Unlock it to classify them.',
  group: {
    open: 'Open {{name}}, {{details}}, {{amount}}',
    choose: 'Choose a category',
    account: 'Category for {{name}}',
    suggested: 'Suggested',
    confirm: 'Classify {{name}}',
    remember: 'Remember for “{{pattern}}”',
    hint: 'Tap an entry to classify it on its own, or split it between several categories.',
    split: 'Split',
    splitLabel: 'Split {{description}}',
  },
  transfer: {
    title: 'Transfer match',
    route: 'From {{from}} to {{to}}',
    confirm: 'Confirm the transfer of {{amount}}',
    decline: 'Not a transfer',
    doubtful: 'Check this one',
  },
  done: {
    title: 'All classified',
    message: 'Every entry has its category, so your reports are up to date.',
    lockedTitle: 'Nothing to classify here',
    dashboard: 'See the dashboard',
  },
  rules: {
    title: 'Rules',
    add: 'Add a rule',
    edit: 'Edit the rule',
    delete: 'Delete this rule',
    search: 'Search rules',
    hint: 'Rules classify each import. When several match, the longest text wins.',
    pattern: 'Description contains',
    patternHint: 'Capitals and accents do not matter.',
    account: 'Classify as',
    accountRequired: 'Choose a category',
    merchantOnly: 'This merchant only',
    merchantOnlyHint: 'The text must be its name: “Uber” leaves out “Uber Eats”.',
    effect:
      'The rule also classifies the entries that are waiting. It never changes your own choices.',
    empty: {
      title: 'No rules yet',
      message:
        'Turn on “Remember” when you classify a merchant, and its next entries classify themselves.',
    },
    noResult: {
      title: 'No rule matches',
      message: 'Try another word, or a category’s name.',
    },
  },
};
