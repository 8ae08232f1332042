export default {
  terms: {
    title: 'Terms of use',
    sections: {
      about: {
        heading: 'About Ezwa',
        body: 'Ezwa is a space for the members of one tribe, run by that tribe’s admins. By using the app you agree to these terms.',
      },
      account: {
        heading: 'Your account',
        body: 'You must be at least 13, and use the name you are known by and a number that you own. Never share your verification code: you are responsible for what your account does.',
      },
      conduct: {
        heading: 'Conduct',
        body: 'There is no tolerance for abuse or objectionable content. Insults, bullying, threats, attacks on lineage, tribal or sectarian incitement, impersonation, rumours, other people’s photos or details shared without consent, and anything unlawful are forbidden.',
      },
      content: {
        heading: 'What you post',
        body: 'You own what you post, and allow us to store it and show it to members in the app. Post only what you have the right to post, and check notices and occasions before you send them.',
      },
      moderation: {
        heading: 'Reports and moderation',
        body: 'You can report any content or member, and block anyone you do not want to hear from. Admins review reports, and may remove content, deduct reputation and suspend accounts.',
      },
      purchases: {
        heading: 'Coins and subscriptions',
        body: 'Coins and Plus are bought through your app store, under its refund policy. Coins and diamonds are for use in the app only and cannot be exchanged for money. Plus renews until you cancel it in the store’s settings. Games are for fun, and betting on them is forbidden.',
      },
      ending: {
        heading: 'Leaving',
        body: 'You can delete your account at any time from the Privacy screen. The service may pause for maintenance and these terms may change; the latest version is always here.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      collected: {
        heading: 'What we collect',
        body: 'Your mobile number or Apple account identifier; your name, photo, lineage and branch if you add them; the text, photos and videos you post; your purchases and gifts; and your device’s notification token. Usage data is only your last-active time and app version. All of this is linked to your account.',
      },
      purpose: {
        heading: 'Why we collect it',
        body: 'To sign you in, show your posts to members, send notifications, confirm purchases and protect the community from abuse. There are no ads, and we neither sell your data nor track you outside the app.',
      },
      visibility: {
        heading: 'Who sees it',
        body: 'Members see your name, photo and posts. Your number is never shown to another member, and you appear in the family tree only if you choose to. Admins see reported content and who reported it.',
      },
      location: {
        heading: 'Location and photos',
        body: 'Location is optional and used on your phone to suggest an occasion’s city; your coordinates never leave it. We remove location data from the photos you upload.',
      },
      microphone: {
        heading: 'Camera and microphone',
        body: 'They are used only when you record, go live or speak. Room audio and live streams are relayed to those present, and we do not record them.',
      },
      processors: {
        heading: 'Who we share it with',
        body: 'Your number goes to the SMS provider to deliver your code, notifications pass through your phone’s notification service, and purchases are verified with the store. We never receive your card details.',
      },
      rights: {
        heading: 'Your rights',
        body: 'You can edit your details or delete your account in the app. Deletion erases your personal data; purchase records remain without your name or number. For any other request, contact the admins from Settings.',
      },
    },
  },
};
