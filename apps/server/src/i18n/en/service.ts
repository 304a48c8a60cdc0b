export default {
  outageResolved: 'This outage has already been resolved.',
  keyRevoked: 'This key has already been revoked.',
  keyRequired: 'Send a feed key that has not been revoked, as the bearer token.',
  noDueDates: 'You have no due dates ahead.',
  calendarTitle: (provider: string) => `Internet payment due: ${provider}`,
  calendarText: (address: string) => `See what you owe, and pay it, at ${address}`,
};
