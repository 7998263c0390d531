/** The members of the seeded team that the dev panel signs in as. */
export const TEST_USERS = {
  coach: { userId: 'coach', displayName: 'Jana Weber', email: 'coach@example.com' },
  assistant: { userId: 'assistant', displayName: 'Omar Haddad', email: 'assistant@example.com' },
  player: { userId: 'player', displayName: 'Mia Kern', email: 'player@example.com' },
};
