export const settings = {
  profileSummary: '{{currencyCode}}, year starts in {{month}}',
  switch: 'Switch',
  sections: {
    appearance: 'Appearance',
    security: 'Security',
    backup: 'Backup',
    privacy: 'Privacy',
    data: 'Your data',
  },
  theme: { title: 'Theme', light: 'Light', dark: 'Dark', system: 'System' },
  biometrics: {
    message:
      'Anyone whose fingerprint or face is saved on this device will be able to open this profile. Foyer still asks for your password every 30 days.',
    confirm: 'Turn on',
    refused: 'The device did not confirm, so biometric unlock is still off.',
  },
  autoLock: {
    title: 'Auto-lock',
    onLeaving: 'As soon as you leave Foyer',
    delays: {
      '0s': 'Immediately',
      '60s': 'After 1 minute',
      '300s': 'After 5 minutes',
      '900s': 'After 15 minutes',
      '3600s': 'After 1 hour',
    },
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password, {{minimum}} characters or more',
    submit: 'Save the new password',
    done: 'Password changed. Remember to export a new backup.',
    oldBackups: {
      title: 'Old backups keep their old password',
      message: 'Export a new backup afterwards, and delete those that you no longer need.',
    },
  },
  hideAmounts: { title: 'Hide amounts', subtitle: 'For the train or a shared screen' },
  screenCapture: {
    title: 'Block screen capture',
    subtitle: 'In the app switcher too',
    failed: 'This device refused the screen capture setting.',
  },
  links: {
    Export: { title: 'Export data', subtitle: 'Spreadsheet or hledger, unencrypted' },
    Rules: { title: 'Rules', subtitle: 'Classify imports automatically' },
    ImportHistory: { title: 'Import history', subtitle: 'Review or delete an import' },
  },
  replayTour: 'Replay the tour',
  lockNow: 'Lock now',
  about: {
    title: 'About',
    version: 'Version {{appVersion}}',
    privacy: 'Privacy statement',
    offline: {
      title: 'Your books stay here',
      message:
        'Foyer has no account and no server, and never goes online. Its data is left out of iCloud and Android backups.',
    },
    encrypted: {
      title: 'Encrypted with your password',
      message:
        'Only profile names, settings and the dates of use can be read without it. Nobody can recover it, not even us.',
    },
    noTracking: {
      title: 'No tracking, no ads',
      message: 'Foyer collects nothing about you, so there is nothing to sell or to share.',
    },
    exports: {
      title: 'You decide what leaves',
      message:
        'A file leaves only when you export it. Backups are encrypted; spreadsheet and hledger files are not.',
    },
  },
  licenses: {
    title: 'Open-source licences',
    thanks: 'Built with free software',
    message:
      'The Inter typeface is under the SIL Open Font License. jschardet is used unmodified under the GNU LGPL; its source is at github.com/aadsm/jschardet.',
  },
};
