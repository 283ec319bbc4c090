/** The privacy statement and terms. docs/privacy.md says how each claim is kept. */
export const STATEMENT = [
  {
    title: 'Your scans stay with you',
    text: 'Flatleaf finds the page, removes shadows and reads the text on this device. It has no server and no accounts, and contains no analytics, advertising or crash reporting. We receive nothing from it.',
  },
  {
    title: 'What leaves this device',
    text: 'Only what you share or print, and what you sync. Sync is off until you turn it on. It then copies your scans to your own iCloud or Google Drive, under that service’s terms.',
  },
  {
    title: 'Locked vaults',
    text: 'A lock keeps a vault out of Flatleaf’s screens, search and the app switcher. The files themselves are protected by this device’s own encryption and passcode.',
  },
  {
    title: 'Purchases',
    text: 'Apple or Google handles the payment, and tells the app only whether you have Pro. On Android, Google’s billing client keeps logs of its own, which hold nothing from your documents.',
  },
  {
    title: 'Subscription terms',
    text: 'Flatleaf is licensed under the standard terms of the store that you got it from. Pro renews automatically until you cancel it under Manage subscription in Settings. When Pro ends, your scans are kept and the free limits apply again.',
  },
];
