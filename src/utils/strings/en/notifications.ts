export const notifications = {
  notifications: {
    title: 'Notifications',
    offers: {
      resident: {
        title: 'Know when your tanker is coming?',
        body: 'This phone can tell you when the hydrant accepts and when the tanker leaves, even with the app closed.',
      },
      staff: {
        title: 'Hear of new complaints?',
        body: 'This phone can tell you when a resident files, answers or reopens a complaint, even with the app closed.',
      },
    },
    turnOn: 'Turn on',
    notNow: 'Not now',
    inApp: 'In the phone app',
    notHere: 'Notifications do not show here. These choices apply to any phone where you have them turned on.',
    blocked: 'Notifications are turned off on this phone, so none will show.',
    unblock: 'Turn on notifications',
    byText: 'By text message',
    alwaysTexted:
      'Sign-in codes are always texted. So is news that your request is accepted, rejected, moved, on its way or delivered.',
    unsure: 'The service did not answer, so that change may not have been saved.',
    choices: {
      pushRequests: { label: 'Request updates', detail: 'Each step, from accepted to delivered.' },
      pushComplaints: { label: 'Complaint updates', detail: 'Replies from the hydrant, and the outcome.' },
      optionalTexts: { label: 'Optional texts', detail: 'About complaints, and closed or cancelled requests.' },
    },
  },
};
