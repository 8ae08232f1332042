export default {
  more: {
    openProfile: 'My profile',
    adminTitle: 'Admin panel',
    adminSubtitle: 'Occasions, requests and reports',
    settingsSubtitle: 'Language, appearance and notifications',
    privacySubtitle: 'Tree visibility and blocked members',
  },
  title: 'Settings',
  editProfile: {
    title: 'Edit profile',
    subtitle: 'Name, photo and lineage',
    lineage: 'Lineage',
    lineagePlaceholder: 'bin Nasser bin Abdullah bin Hamdan',
    lineageHint: 'Shown under your name on your profile',
    phoneHint: 'Your number is never shown to other members',
    saved: 'Changes saved',
  },
  language: { title: 'Language', ar: 'العربية', en: 'English' },
  appearance: { title: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
  textSize: {
    title: 'Text size',
    standard: 'Standard',
    large: 'Large',
    largest: 'Largest',
  },
  contact: {
    title: 'Contact us',
    message: 'A question, an idea or a problem? The tribe’s admins are here to help.',
    emptyTitle: 'No contact details yet',
    emptyMessage:
      'The admins have not added a number or an address. To flag abuse, use Report on the content.',
  },
  version: 'Version {{version}}',
  privacy: {
    title: 'Privacy',
    showInTree: 'Show my name in the family tree',
    showInTreeHint: 'Members see it under your family once your link is approved',
    collectedTitle: 'What we collect',
    collected: {
      contact: {
        title: 'Contact details and identifiers',
        subtitle: 'Your number or Apple ID, never shown to members',
      },
      content: { title: 'What you post', subtitle: 'Your name, photo and posts' },
      purchases: { title: 'Purchases', subtitle: 'Your history of coins, gifts and Plus' },
      usage: { title: 'Usage data', subtitle: 'Only your last-active time and app version' },
      location: {
        title: 'Location',
        subtitle: 'Optional, to suggest a city; coordinates stay on your phone',
      },
    },
  },
};
