/** Options of `renderApp` that select a group which holds none of the accounts. */
export const ACTIVE_GROUP_OPTIONS = {
  snapshot: { groups: [{ id: 'business', name: '事業', isLocked: false }] },
  preferences: { groupId: 'business' },
};
