/** What the app and its server keep. Change it whenever they start to keep something else. */
export const privacyNotice = (supportContact) => [
  {
    heading: "Browsing as a guest",
    paragraphs: [
      "You need no account to look at homes. Your favourites, comparison and search filters stay on this device, with a copy of the prices and plans for when you have no signal.",
      "“Near me” uses your location on this device to move the map. Our server never receives it.",
    ],
  },
  {
    heading: "With an account",
    paragraphs: [
      "We keep your e-mail address, when you joined, and a scrambled form of your password that cannot be turned back into it. We e-mail you only to send a code that you asked for, or alerts if you switch on “Also by e-mail”.",
      "For alerts by e-mail we keep when you asked for them and confirmed your address, and for three days which alerts we sent you. The e-mails do not track you, and each has an unsubscribe link.",
      "We keep your favourites with when you saved them and the price and status that you last saw. So that no change to them is applied twice, we keep a random code for each one for a year or so.",
      "We keep your alert choices and when you made them, news of your saved plots, and a scrambled random code for each device that you are signed in on, by which it collects any alerts.",
      "Signing out removes your favourites, comparison, filters, drafts and alerts from that device. With no signal, the device holds its sign-in until it can tell our server to end it. The server then keeps a random code for that sign-in, so that it cannot be used again.",
    ],
  },
  {
    heading: "Alerts",
    paragraphs: [
      "No other company carries our notifications: your device collects them from our server. It keeps your recent alerts, and a phone sets its own reminder of each timed release.",
      "A timed release rings at its time, if your phone has collected since the time was set. Anything else arrives at once in an open app, or by e-mail if you have that on, and late in a closed app.",
    ],
  },
  {
    heading: "Viewing requests",
    paragraphs: [
      "The sales team for that development sees your name, phone number, preferred date, message and the plot you asked about. If you are signed in, the request is linked to your account. Until it has been sent, it waits on this device. The e-mail that tells the team of it holds none of your details.",
    ],
  },
  {
    heading: "Deleting your account",
    paragraphs: [
      "Delete account, on the Account tab, removes your e-mail address, password, favourites, alert choices and device codes at once. Backups made earlier hold them until those backups are discarded.",
      "We keep a scrambled form of the account’s random number, and when it was deleted. That lets your other devices find out and clear themselves, the next time that they reach us.",
      "Viewing requests lose their link to your account, but stay with the sales suite, with your name and phone number. Ask the suite and they can delete them, leaving only each request’s random number.",
    ],
  },
  {
    heading: "Keeping the service safe",
    paragraphs: [
      "To slow down password guessing and floods, we briefly count sign-ins, registrations, resets and viewing requests against a scrambled form of the network address and e-mail address used.",
      "Our server’s log notes when an account changes something, by the account’s random number alone. It holds no names, phone numbers or addresses.",
      "When a sales editor changes a price or a status, we record who did it, and the development’s other editors can see that.",
    ],
  },
  {
    heading: "Other companies",
    paragraphs: [
      "In the phone app, Google draws the map and so sees which area you are looking at. Firebase Crashlytics, also Google’s, may receive reports of faults, with your phone’s model and system, when the app was in use, and an installation code.",
      "A tour, picture or video hosted by another company is covered by that company’s notice. The app has no advertising or analytics.",
    ],
  },
  {
    heading: "Questions",
    paragraphs: [
      `To see, correct or delete what we hold about you, contact ${supportContact ?? "any of our sales suites"}.`,
    ],
  },
];
