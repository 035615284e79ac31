export const notifications = {
  title: 'Notifications',
  hasUnread: 'Notifications, some unread',
  new: 'New',
  empty: 'Nothing yet. News about your money will appear here.',
  categories: {
    transactions: 'Payments',
    loans: 'Loans',
    requests: 'Requests',
    promotions: 'Promotions',
    account: 'Account and security',
    support: 'Support',
  },
  permission: {
    title: 'Know when money arrives',
    reason: 'Allow notifications to hear about payments and requests.',
    allow: 'Allow',
    postpone: 'Not now',
    denied:
      'Your phone blocks Agaseke’s notifications. You can still read them in the app.',
    openSettings: 'Open Settings',
  },
  settings: {
    title: 'Notification settings',
    examples: {
      transactions: 'Money in and out',
      loans: 'Decisions and due dates',
      requests: 'Money asked of you, and answers',
      promotions: 'News and offers',
    },
    explanation:
      'When you turn off payments, requests or loans, their news still goes to your notification list, without an alert or SMS. Security messages and electricity tokens always come by SMS.',
    failed: 'We couldn’t save your choice. Please try again.',
  },
};
