export default {
  title: 'Wallet',
  balance: 'Your balance',
  coinUnit: 'coins',
  diamondUnit: 'diamonds',
  diamondsFromGifts_one: '{{count, number}} diamond from gifts',
  diamondsFromGifts_other: '{{count, number}} diamonds from gifts',
  topUp: 'Top up',
  suggestedPack: 'Our pick',
  debt: {
    title: 'Outstanding: {{coins}}',
    message: 'Coins that had been spent were refunded. The next top-up settles them.',
  },
  help: {
    title: 'About the wallet',
    coins: { title: 'Coins', message: 'Spend them on gifts in rooms, streams and reels. They never expire.' },
    diamonds: {
      title: 'Diamonds',
      message:
        'Each gift earns you half its price in diamonds. They show appreciation, and cannot become coins or money.',
    },
    interrupted: {
      title: 'If a purchase is interrupted',
      message: 'Nothing is lost. We add your coins the next time you open the app online.',
    },
    refunds: {
      title: 'Refunds',
      message:
        'Request them from the store. We take the coins back, and deduct any you spent from your next top-up.',
    },
  },
  history: {
    title: 'History',
    topUp: 'Top-up',
    refund: 'Store refund',
    own: { sent: 'You sent {{gift}} to', received: 'You got {{gift}} from' },
    other: { sent: 'Sent {{gift}} to', received: 'Received {{gift}} from' },
    unknownMember: 'a member',
    quantity: 'Quantity {{quantity, number}}',
    debtAdded: '{{coins}} outstanding',
    debtSettled: '{{coins}} settled',
    stores: { apple: 'App Store', google: 'Google Play' },
    contexts: { room: 'In a room', live: 'In a stream', reel: 'On a reel' },
    filters: { gift_in: 'Gifts received', gift_out: 'Gifts sent', topup: 'Top-ups', refund: 'Refunds' },
    empty: { title: 'No transactions yet', message: 'Every top-up and gift is listed here.' },
    emptyReceived: {
      title: 'No gifts received yet',
      message: 'Speak in a room, go live or post a reel, and your gifts will appear here.',
    },
  },
  purchase: {
    toppedUp: {
      title: 'Top-up complete',
      message: 'We added {{coins}} to your wallet.',
      balance: 'Your balance is now {{coins}}.',
    },
    subscribed: {
      title: 'Welcome to Ezwa Plus',
      message: 'Your badge is beside your name, and VIP gifts are unlocked.',
    },
    cancelled: { title: 'You cancelled', message: 'You were not charged. Come back whenever you like.' },
    pending: {
      title: 'Waiting for approval',
      message:
        'We will complete the purchase as soon as the store confirms it. There is no need to repeat it.',
    },
    refused: {
      title: 'The store declined the payment',
      message: 'Nothing changed in your account. Check your payment method in the store and try again.',
    },
    unavailable: {
      title: 'The store is unavailable',
      message: 'We cannot reach this device’s store. Your balance and subscription are safe.',
    },
    nothingToRestore: {
      title: 'No active subscription found',
      message: 'Check that you are signed in to the store with the account that subscribed.',
    },
    unconfirmed: {
      title: 'Your payment is safe',
      message:
        'You have paid, but we could not confirm it yet. We will finish once connected, so do not pay again.',
    },
    rejected: { title: 'We could not complete this' },
  },
  plus: {
    title: 'Ezwa Plus',
    summary: 'The badge and exclusive gifts',
    offer: { title: 'Stand out', message: 'A verification badge and gifts for subscribers only' },
    active: { title: 'You have Plus', message: 'Thank you for your support' },
    benefits: {
      badge: { title: 'Verification badge', message: 'Shown beside your name everywhere' },
      vipGifts: { title: 'VIP gifts', message: 'Send them in streams, rooms and reels' },
      support: { title: 'Support the tribe’s app', message: 'Your subscription keeps it running' },
    },
    periods: {
      year: { name: 'Yearly', renewal: 'Renews every year', subscribe: 'Subscribe for {{price}} a year' },
      month: { name: 'Monthly', renewal: 'Renews every month', subscribe: 'Subscribe for {{price}} a month' },
    },
    saving: 'Save {{percentage, number}}%',
    restore: 'Restore purchases',
    renewalTerms:
      'The subscription renews automatically. Cancel in the store at least a day before it renews.',
    activeUntil: 'Active until',
    activeTag: 'Active',
    expired: 'Your subscription has ended',
    manage: { title: 'Manage subscription', message: 'Change the plan or stop renewal in the App Store' },
  },
  admin: {
    catalogue: { title: 'Gift catalogue', subtitle: 'Add, price and retire gifts' },
    ledgers: {
      title: 'Member wallets',
      subtitle: 'Any member’s balance and ledger',
      search: 'Search by name or phone number',
      noMatch: { title: 'No members found', message: 'Try part of a name or a whole phone number.' },
    },
    ledger: 'Member wallet',
    balance: 'Balance',
    retiredGifts: 'Retired',
    addGift: 'Add a gift',
    editGift: 'Edit gift',
    saved: 'The gift is saved',
    retire: {
      action: 'Retire this gift',
      title: 'Retire {{gift}}?',
      message: 'It leaves the tray and stays in members’ histories. You can bring it back later.',
      undo: 'Return this gift to the tray',
    },
    form: {
      name: 'Arabic name',
      englishName: 'English name',
      tier: 'Tier',
      tierHints: {
        basic: 'Flies to the receiver.',
        premium: 'Plays large in the middle of the screen.',
        vip: 'Fills the screen. Only Plus subscribers can send it.',
      },
      price: 'Price in coins',
      priceHint: 'A new price does not change gifts already sent.',
      invalidPrice: 'Enter a whole number from 1 to {{maximum, number}}',
      photoAccess: {
        title: 'Photo access is needed',
        message: 'Allow Ezwa to access your photos to choose the gift’s picture.',
      },
      fileRequired: 'Choose a file',
      animation: {
        label: 'Animation',
        hint: 'A Lottie file of up to 8 seconds',
        pick: 'Choose animation',
        replace: 'Change animation',
      },
      icon: {
        label: 'Picture',
        hint: 'Square, on a transparent background',
        pick: 'Choose picture',
        replace: 'Change picture',
      },
    },
  },
  errors: {
    invalid_receipt: 'We could not verify the store’s receipt. If you were charged, contact the admins.',
    unknown_product: 'This product is no longer sold. If you were charged, contact the admins.',
    purchase_pending: 'The purchase is waiting for the store’s confirmation.',
    purchase_owner_mismatch:
      'This purchase belongs to another Ezwa account. Sign in to that account to use it.',
    sandbox_purchase: 'Test purchases do not count for this account.',
    store_unavailable:
      'Purchases from this store are paused. Yours is safe, and we will complete it when they resume.',
    invalid_animation: 'Choose a Lottie JSON file without images or fonts, of up to 8 seconds and 1 MB.',
    unknown_gift_asset: 'The file has expired. Upload it again.',
  },
};
