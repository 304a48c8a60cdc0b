export default {
  photo: {
    denied: 'The camera was not allowed. Choose a photo from the gallery instead.',
    blocked:
      "The camera is turned off for this app. Choose a photo from the gallery, or allow it in the phone's settings.",
    no_camera: 'This device has no camera. Choose a photo from the gallery instead.',
    unreadable:
      'This photo could not be read. Take it again, or choose a screenshot or a PDF with no password.',
    too_large: 'This file is too large. Take a screenshot of the receipt alone and try again.',
    failed: 'The photo could not be added. Try again, or choose another from the gallery.',
  },
  camera: { hint: 'Fit the whole receipt in the picture', shoot: 'Take photo' },
  zoom: {
    title: 'Receipt photo',
    in: 'Zoom in',
    out: 'Zoom out',
    rotate: 'Rotate',
    fit: 'Show the whole photo',
  },
  pdf: { failedTitle: 'The preview could not be shown', failed: 'You can still download it.' },
  checkout: {
    title: 'Card payment',
    noApp: 'The page asked for an app that is not on this phone. Choose another way to confirm.',
    failedTitle: 'The payment page did not load',
    failed:
      'Check your connection. Before you pay again, close this page to see if it went through.',
  },
  noticeChannel: 'Payments and reminders',
  reminder: {
    title_one: 'Your payment is due tomorrow',
    title_other: 'Your payment is due in {{count}} days',
    today: 'Your payment is due today',
    due: '{{amount}} is due on {{date}}.',
    late: '{{amount}} is already late.',
    underReview: 'Your transfer is under review.',
    mayBeOld: 'Open the app for the latest.',
    foreseen: 'It is due on {{date}}. Open the app to see your invoice.',
  },
  ended: {
    title: 'Sign in again',
    body: 'Your sign-in has ended. Sign in to keep getting reminders and notices.',
  },
};
