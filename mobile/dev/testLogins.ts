/** The accounts that the dev backend seeds. */
export const TEST_LOGINS = {
  walker: 'walker@example.com',
  subscriber: 'subscriber@example.com',
} as const;
