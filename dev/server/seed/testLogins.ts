/** The seeded accounts. Each signs in with the code that arrives in the dev inbox. */
export const TEST_LOGINS = {
  free: { email: 'free@example.com', description: 'Homeowner on Free' },
  pro: { email: 'pro@example.com', description: 'Contractor on Pro' },
  proPlus: { email: 'proplus@example.com', description: 'Admin of a contractor team on Pro+' },
  teammate: { email: 'teammate@example.com', description: 'Member of the Pro+ team' },
};

/** Signs in to the back office, and has no account in the app. */
export const STAFF_TEST_EMAIL = 'staff@example.com';
