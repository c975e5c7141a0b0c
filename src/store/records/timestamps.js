/** An action's `prepare` callback: reducers read the time of the edit from `meta.editedAt`. */
export const prepareEdit = payload => ({
  payload,
  meta: { editedAt: new Date().toISOString() },
});
